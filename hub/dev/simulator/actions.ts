/** Something that a person or the environment does to a simulated device. */
export type Action = { label: string } & (
  | { kind: 'button'; run(): void }
  | { kind: 'toggle'; value: boolean; run(value: boolean): void }
  | {
      kind: 'number';
      value: number;
      min: number;
      max: number;
      unit: string;
      run(value: number): void;
    }
);

export type Actions = Record<string, Action>;

export class InvalidActionError extends Error {}

export function runAction(actions: Actions, name: string, value: unknown): void {
  const action = Object.hasOwn(actions, name) ? actions[name] : undefined;
  if (!action) {
    throw new InvalidActionError(
      `action must be one of ${Object.keys(actions).join(', ')}, received ${name}`,
    );
  }
  if (action.kind === 'button') return action.run();
  if (action.kind === 'toggle') {
    if (typeof value === 'boolean') return action.run(value);
    throw new InvalidActionError(
      `value of ${name} must be a boolean, received ${JSON.stringify(value)}`,
    );
  }
  if (typeof value === 'number' && value >= action.min && value <= action.max) {
    return action.run(value);
  }
  throw new InvalidActionError(
    `value of ${name} must be between ${action.min} and ${action.max}, received ${JSON.stringify(value)}`,
  );
}
