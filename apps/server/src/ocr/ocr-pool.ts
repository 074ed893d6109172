import type { OcrLanguage, OcrLine } from '@menu/contract';
import pLimit, { type LimitFunction } from 'p-limit';
import type { Pool } from 'workerpool';
import { ApiError } from '../http/api-error';
import type { Settings } from '../settings';
import { createProcessPool, type WorkerScript } from '../worker-process';
import type { PhotoErrorCode } from './photo-error';

const PHOTO_TIMEOUT_MS = 60_000;
const RETRY_AFTER_SECONDS = 5;

export type OcrOutcome = { lines: OcrLine[] } | { errorCode: PhotoErrorCode; message: string };

function createUnavailableError(message: string, cause?: unknown): ApiError {
  return new ApiError(503, 'ocr_unavailable', message, { retryAfterSeconds: RETRY_AFTER_SECONDS, cause });
}

/** Reads photos in child processes, which start on demand and are replaced when they crash or time out. */
export class OcrPool {
  private readonly processes: Pool;
  private readonly enqueueTask: LimitFunction;

  constructor(
    private readonly settings: Pick<Settings, 'OCR_PROCESS_COUNT' | 'OCR_QUEUE_LENGTH'>,
    script: WorkerScript,
  ) {
    this.enqueueTask = pLimit(settings.OCR_PROCESS_COUNT);
    this.processes = createProcessPool(script, settings.OCR_PROCESS_COUNT);
  }

  /**
   * A photo whose `signal` aborts in the queue is skipped. One that is being read is finished, which is
   * quicker than starting a new process and loading its model.
   */
  async recognisePhoto(photo: Buffer, language: OcrLanguage, signal: AbortSignal): Promise<OcrLine[]> {
    if (this.enqueueTask.pendingCount >= this.settings.OCR_QUEUE_LENGTH) {
      throw createUnavailableError(
        `The OCR queue is full: OCR_QUEUE_LENGTH is ${this.settings.OCR_QUEUE_LENGTH}`,
      );
    }
    const outcome = await this.enqueueTask(() => {
      if (signal.aborted) throw new ApiError(499, 'invalid_request', 'The client closed the request');
      return this.executeTask(photo, language);
    });
    if ('lines' in outcome) return outcome.lines;
    throw new ApiError(
      outcome.errorCode === 'payload_too_large' ? 413 : 422,
      outcome.errorCode,
      outcome.message,
    );
  }

  getTaskCounts(): { active: number; queued: number } {
    return { active: this.enqueueTask.activeCount, queued: this.enqueueTask.pendingCount };
  }

  async close(): Promise<void> {
    this.enqueueTask.clearQueue();
    await this.processes.terminate(true);
  }

  private async executeTask(photo: Buffer, language: OcrLanguage): Promise<OcrOutcome> {
    try {
      return await this.processes.exec('processPhoto', [photo, language]).timeout(PHOTO_TIMEOUT_MS);
    } catch (error) {
      throw createUnavailableError('The OCR process failed', error);
    }
  }
}
