import * as z from 'zod/mini';

export const NOMINAL_VOLTAGE = 230;
/** Above 32 A on three phases; chargers report such values after a glitch or in a wrong unit. */
const MAX_PLAUSIBLE_POWER_W = 25_000;
const MIN_ACTIVE_CURRENT_A = 1;

const SampleSchema = z.object({
  value: z.union([z.string(), z.number()]),
  measurand: z.optional(z.string()),
  phase: z.optional(z.string()),
  unit: z.optional(z.string()),
});

export const MeterValuesSchema = z.object({
  connectorId: z.number(),
  transactionId: z.nullish(z.int()),
  meterValue: z.array(z.object({ sampledValue: z.array(SampleSchema) })),
});

type Sample = z.infer<typeof SampleSchema>;

function convertToWatts({ value, measurand, unit }: Sample): number {
  const amount = value === '' ? NaN : Number(value);
  if (measurand === 'Current.Import') return amount * NOMINAL_VOLTAGE;
  return unit === 'kW' ? amount * 1000 : amount;
}

function listPhaseWatts(samples: Sample[], measurand: string): number[] {
  return samples
    .filter((sample) => sample.measurand === measurand && sample.phase?.startsWith('L'))
    .map(convertToWatts);
}

function sumWatts(samples: Sample[], measurand: string): number | undefined {
  const total = samples.find((sample) => sample.measurand === measurand && !sample.phase);
  if (total) return convertToWatts(total);
  const phaseWatts = listPhaseWatts(samples, measurand);
  return phaseWatts.length > 0 ? phaseWatts.reduce((sum, watts) => sum + watts) : undefined;
}

/** Returns undefined when the latest samples hold no plausible power. */
export function readMeterValues({ meterValue }: z.infer<typeof MeterValuesSchema>) {
  const samples = meterValue.at(-1)?.sampledValue ?? [];
  const powerW = sumWatts(samples, 'Power.Active.Import') ?? sumWatts(samples, 'Current.Import');
  if (powerW === undefined || !(powerW >= 0 && powerW <= MAX_PLAUSIBLE_POWER_W)) return undefined;
  const activePhases = listPhaseWatts(samples, 'Current.Import').filter(
    (watts) => watts >= MIN_ACTIVE_CURRENT_A * NOMINAL_VOLTAGE,
  );
  return { powerW: Math.round(powerW), activePhaseCount: Math.min(3, activePhases.length) };
}
