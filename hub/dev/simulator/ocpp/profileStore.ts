import { z } from 'zod';
import { MAINS_VOLTAGE } from '../catalogue/energy.js';

const MAX_CURRENT_A = 32;

/** Deviations that real chargers show. */
export const CHARGER_QUIRKS = [
  'refusesChargePointMaxProfile',
  'acceptsOnlyStackLevelZero',
  'acceptsOnlyWatts',
  'defersDefaultProfile',
  'forgetsProfilesOnReboot',
  'skipsBootNotification',
  'waitsForRemoteStart',
] as const;

export type ChargerQuirk = (typeof CHARGER_QUIRKS)[number] | 'ignoresProfiles';

const ProfileRequestSchema = z.object({
  csChargingProfiles: z.object({
    chargingProfileId: z.number(),
    chargingProfilePurpose: z.string(),
    stackLevel: z.number(),
    transactionId: z.number().optional(),
    chargingSchedule: z.object({
      chargingRateUnit: z.string(),
      chargingSchedulePeriod: z.tuple([z.object({ limit: z.number() })]),
    }),
  }),
});

/** The charging profiles of a simulated charger, one for each purpose. */
export class ProfileStore {
  transactionId: number | undefined;
  private readonly profilesByPurpose = new Map<string, { id: number; limitA: number }>();
  private defaultLimitAtStartA: number | undefined;

  constructor(private readonly quirks: readonly ChargerQuirk[]) {}

  /** Returns whether the profile was accepted. */
  setProfile(request: unknown): boolean {
    const profile = ProfileRequestSchema.parse(request).csChargingProfiles;
    const { chargingProfilePurpose: purpose, chargingSchedule: schedule } = profile;
    const isRefused =
      (this.quirks.includes('refusesChargePointMaxProfile') &&
        purpose === 'ChargePointMaxProfile') ||
      (this.quirks.includes('acceptsOnlyStackLevelZero') && profile.stackLevel !== 0) ||
      (this.quirks.includes('acceptsOnlyWatts') && schedule.chargingRateUnit !== 'W') ||
      (purpose === 'TxProfile' &&
        (!this.transactionId || profile.transactionId !== this.transactionId));
    if (isRefused) return false;
    const [{ limit }] = schedule.chargingSchedulePeriod;
    const limitA = schedule.chargingRateUnit === 'W' ? limit / MAINS_VOLTAGE : limit;
    this.profilesByPurpose.set(purpose, { id: profile.chargingProfileId, limitA });
    return true;
  }

  clearProfile(profileId: unknown): void {
    for (const [purpose, { id }] of this.profilesByPurpose) {
      if (id === profileId) this.profilesByPurpose.delete(purpose);
    }
    if (!this.profilesByPurpose.has('TxDefaultProfile')) this.defaultLimitAtStartA = undefined;
  }

  setTransaction(transactionId: number | undefined): void {
    this.transactionId = transactionId;
    this.profilesByPurpose.delete('TxProfile');
    this.defaultLimitAtStartA = this.findLimitA('TxDefaultProfile');
  }

  handleReboot(): void {
    if (this.quirks.includes('forgetsProfilesOnReboot')) this.profilesByPurpose.clear();
    this.setTransaction(undefined);
  }

  getLimitA(): number {
    if (this.quirks.includes('ignoresProfiles')) return MAX_CURRENT_A;
    const isDefaultDeferred = this.transactionId && this.quirks.includes('defersDefaultProfile');
    const defaultLimitA = isDefaultDeferred
      ? this.defaultLimitAtStartA
      : this.findLimitA('TxDefaultProfile');
    return Math.min(
      this.findLimitA('ChargePointMaxProfile') ?? MAX_CURRENT_A,
      this.findLimitA('TxProfile') ?? defaultLimitA ?? MAX_CURRENT_A,
    );
  }

  private findLimitA(purpose: string): number | undefined {
    return this.profilesByPurpose.get(purpose)?.limitA;
  }
}
