/** A problem with the developer's machine. The message says how to fix it. */
export class SetupError extends Error {}

/** Runs an entry point, and exits with code 1 on failure. A `SetupError` prints no stack trace. */
export function runEntryPoint(entryPoint: () => Promise<void>): void {
  entryPoint().catch((error: unknown) => {
    console.error(error instanceof SetupError ? `\n${error.message}\n` : error);
    process.exit(1);
  });
}
