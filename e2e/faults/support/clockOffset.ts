import type { StartOptions } from '../../../dev/stack/production/service';

/** Gives a Node process a wrong wall clock without changing the system's. */
export function createClockOffsetOptions(offsetMs: number): StartOptions {
  const source = `
    const SystemDate = Date;
    SystemDate.now = ((getSystemTime) => () => getSystemTime() + ${offsetMs})(SystemDate.now);
    globalThis.Date = new Proxy(SystemDate, {
      construct: (target, values, newTarget) =>
        Reflect.construct(target, values.length > 0 ? values : [target.now()], newTarget),
    });`;
  const moduleUrl = `data:text/javascript;base64,${btoa(source)}`;
  return { environment: { NODE_OPTIONS: `--import=${moduleUrl}` } };
}
