import path from 'node:path';
import type { OcrLanguage, OcrLine } from '@menu/contract';
import workerpool, { type Pool } from 'workerpool';
import { ApiError } from '../http/api-error';
import type { Settings } from '../settings';
import type { PhotoErrorCode } from './photo-error';

const PHOTO_TIMEOUT_MS = 60_000;
const RETRY_AFTER_SECONDS = 5;

export type OcrOutcome = { lines: OcrLine[] } | { errorCode: PhotoErrorCode; message: string };

export interface OcrWorkerScript {
  path: string;
  nodeArguments: string[];
}

/** `npm run build` writes the worker's bundle beside the server's. */
export const BUNDLED_OCR_WORKER: OcrWorkerScript = {
  path: path.join(__dirname, 'ocr-worker.js'),
  nodeArguments: [],
};

/** Reads photos in child processes, which start on demand and are replaced when they crash or time out. */
export class OcrPool {
  private readonly pool: Pool;

  constructor(settings: Pick<Settings, 'OCR_PROCESS_COUNT' | 'OCR_QUEUE_LENGTH'>, script: OcrWorkerScript) {
    this.pool = workerpool.pool(script.path, {
      workerType: 'process',
      maxWorkers: settings.OCR_PROCESS_COUNT,
      maxQueueSize: settings.OCR_QUEUE_LENGTH,
      // A process that decodes untrusted images does not inherit the server's secrets.
      forkOpts: { execArgv: script.nodeArguments, serialization: 'advanced', env: {} },
    });
  }

  /** Aborting `signal` removes the photo from the queue, or ends the process that is reading it. */
  async recognisePhoto(photo: Buffer, language: OcrLanguage, signal: AbortSignal): Promise<OcrLine[]> {
    const outcome = await this.executeTask(photo, language, signal).catch((cause: unknown) => {
      if (signal.aborted) throw new ApiError(499, 'invalid_request', 'The client closed the request');
      throw new ApiError(503, 'ocr_unavailable', 'The OCR queue is full or its process failed', {
        retryAfterSeconds: RETRY_AFTER_SECONDS,
        cause,
      });
    });
    if ('lines' in outcome) return outcome.lines;
    throw new ApiError(
      outcome.errorCode === 'payload_too_large' ? 413 : 422,
      outcome.errorCode,
      outcome.message,
    );
  }

  getTaskCounts(): { active: number; queued: number } {
    const { activeTasks, pendingTasks } = this.pool.stats();
    return { active: activeTasks, queued: pendingTasks };
  }

  async close(): Promise<void> {
    await this.pool.terminate(true);
  }

  private async executeTask(photo: Buffer, language: OcrLanguage, signal: AbortSignal): Promise<OcrOutcome> {
    signal.throwIfAborted();
    const task = this.pool.exec('processPhoto', [photo, language]).timeout(PHOTO_TIMEOUT_MS);
    signal.addEventListener('abort', () => task.cancel());
    return await task;
  }
}
