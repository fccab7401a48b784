/** Counts the outcomes of a run, with the median and maximum of those that have a duration. */
export class SampleLog {
  private readonly samplesByName: Record<string, (number | undefined)[]> = {};

  readonly recordSample = (name: string, durationMs?: number): void => {
    (this.samplesByName[name] ??= []).push(durationMs);
  };

  createSummary() {
    const rows = Object.entries(this.samplesByName).map(([name, samples]) => {
      const durations = samples
        .flatMap((durationMs) => (durationMs === undefined ? [] : Math.round(durationMs)))
        .sort((first, second) => first - second);
      const medianMs = durations[Math.floor(durations.length / 2)];
      const durationColumns = durations.length > 0 && { medianMs, maxMs: durations.at(-1) };
      return [name, { count: samples.length, ...durationColumns }] as const;
    });
    return Object.fromEntries(rows);
  }
}
