import type { Logger } from 'pino';

export interface PeriodicTask {
  /** Resolves once a run in progress has finished. */
  stop(): Promise<void>;
}

/** Calls `runTask` now, and again `intervalMs` after each run ends. A failed run is logged. */
export function runPeriodically(
  logger: Logger,
  intervalMs: number,
  runTask: (signal: AbortSignal) => Promise<void>,
): PeriodicTask {
  const controller = new AbortController();
  let timer: NodeJS.Timeout | undefined;
  let currentRun: Promise<void>;

  function startRun(): void {
    currentRun = runTask(controller.signal)
      .catch((error: unknown) => logger.error({ err: error }, 'periodic task failed'))
      .then(() => {
        timer = setTimeout(startRun, intervalMs);
      });
  }

  startRun();
  return {
    async stop() {
      controller.abort();
      await currentRun;
      clearTimeout(timer);
    },
  };
}
