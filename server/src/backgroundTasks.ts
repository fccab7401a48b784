import type { Logger } from 'pino';

/** Work that no caller awaits. Failures are logged, and shutdown waits for it. */
export interface BackgroundTasks {
  startTask(task: () => unknown): void;
  isIdle(): boolean;
  waitUntilIdle(): Promise<void>;
}

export function createBackgroundTasks(logger: Logger): BackgroundTasks {
  const pendingTasks = new Set<Promise<void>>();

  async function runTask(task: () => unknown): Promise<void> {
    try {
      await task();
    } catch (error) {
      logger.error({ err: error }, 'Background task failed');
    }
  }

  return {
    startTask(task) {
      const pendingTask = runTask(task).finally(() => pendingTasks.delete(pendingTask));
      pendingTasks.add(pendingTask);
    },
    isIdle: () => pendingTasks.size === 0,
    async waitUntilIdle() {
      while (pendingTasks.size > 0) await Promise.all(pendingTasks);
    },
  };
}
