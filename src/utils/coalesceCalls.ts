/** Runs `runTask` at once, and merges the calls made for that key while it runs into one more run. */
export function coalesceCalls(runTask: (key: string) => Promise<void>) {
  const runningKeys = new Set<string>();
  const pendingKeys = new Set<string>();

  return async (key: string) => {
    pendingKeys.add(key);
    if (runningKeys.has(key)) return;
    runningKeys.add(key);
    try {
      while (pendingKeys.delete(key)) await runTask(key);
    } finally {
      runningKeys.delete(key);
    }
  };
}
