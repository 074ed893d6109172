import { setImmediate, setTimeout } from 'node:timers/promises';
import pLimit from 'p-limit';
import { ApiError } from '../http/api-error';

const MAX_QUEUE_LENGTH = 500;
const MAX_UNINTERRUPTED_WORK_MS = 10;
/** Long enough for a menu request to complete its database round trip. */
const PAUSE_MS = 3;

type AnalysisQueue = <Result>(computeResult: () => Result) => Promise<Result>;

/** Runs CPU-bound tasks in sequence, with pauses in which the event loop serves other requests. */
export function createAnalysisQueue(): AnalysisQueue {
  const enqueueTask = pLimit(1);
  let uninterruptedWorkMs = 0;

  return async (computeResult) => {
    if (enqueueTask.pendingCount >= MAX_QUEUE_LENGTH) {
      throw new ApiError(
        429,
        'rate_limited',
        `The analysis queue is full: ${MAX_QUEUE_LENGTH} requests are pending`,
        { retryAfterSeconds: 2 },
      );
    }
    return enqueueTask(async () => {
      if (uninterruptedWorkMs > MAX_UNINTERRUPTED_WORK_MS) {
        uninterruptedWorkMs = 0;
        // The pause starts after the previous response has been serialised.
        await setImmediate();
        await setTimeout(PAUSE_MS);
      }
      const startTime = performance.now();
      const result = computeResult();
      uninterruptedWorkMs += performance.now() - startTime;
      return result;
    });
  };
}
