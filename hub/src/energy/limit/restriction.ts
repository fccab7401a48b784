/** What the live limit imposes on one load. */
export interface Restriction {
  action: 'reduced' | 'paused';
  /** The maximum current of a charger. A paused charger keeps the one that it had. */
  currentA: number | null;
  /** The estimated power of the load without the restriction. */
  demandKw: number;
}

export interface DeviceRestriction extends Restriction {
  deviceId: string;
  /** When `action` began. */
  since: number;
}

/** A load that would run if there were no limit. */
export interface LimitableLoad {
  deviceId: string;
  drawKw: number;
  /** Undefined unless the load is a charger whose current can be set. */
  current: { minA: number; presentA: number; normalA: number } | undefined;
  restriction: Restriction | undefined;
  /** Time since the limit last paused or resumed the load. */
  switchAgeMs: number;
  /** Time since the limit last changed anything about the load. */
  changeAgeMs: number;
}

/** An undefined `restriction` restores the load. */
export interface RestrictionChange {
  deviceId: string;
  restriction: Restriction | undefined;
}

export function isPaused({ restriction }: Pick<RestrictionChange, 'restriction'>): boolean {
  return restriction?.action === 'paused';
}

/** The power that lowering a charger to its minimum current would save. */
export function getReducibleKw({ drawKw, current }: LimitableLoad): number {
  return current ? drawKw * (1 - current.minA / current.presentA) : 0;
}

export function estimateDemandKw({ drawKw, current }: LimitableLoad): number {
  return current ? (drawKw * current.normalA) / current.presentA : drawKw;
}

/** Lets a load run. A charger gets the highest current at which it draws at most `allowedKw`. */
export function allocatePower(
  { deviceId, current }: LimitableLoad,
  allowedKw: number,
  demandKw: number,
): RestrictionChange {
  if (!current || allowedKw >= demandKw) return { deviceId, restriction: undefined };
  const currentA = Math.max(current.minA, Math.floor((current.normalA * allowedKw) / demandKw));
  return { deviceId, restriction: { action: 'reduced', currentA, demandKw } };
}
