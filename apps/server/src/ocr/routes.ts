import { ocrQuerySchema, ocrResponseSchema, PHOTO_LIMITS, PHOTO_MEDIA_TYPES } from '@menu/contract';
import type { ServerContext } from '../context';
import { ApiError } from '../http/api-error';
import type { AppInstance } from '../http/app-instance';
import type { RateLimit } from '../rate-limits/rate-limit';
import { Gauge } from 'prom-client';
import { OcrPool } from './ocr-pool';

export const OCR_RATE_LIMIT: RateLimit = { name: 'ocr', maxAttempts: 100, windowMs: 10 * 60_000 };

/** A Fastify plugin, so that its body parser applies to this route only. Photos stay in memory. */
export async function registerOcrRoutes(
  app: AppInstance,
  { context }: { context: ServerContext },
): Promise<void> {
  const pool = new OcrPool(context.settings, context.ocrWorkerScript);
  app.addHook('onClose', () => pool.close());
  new Gauge({
    name: 'ocr_photos',
    help: 'Photos that are being read or are queued',
    labelNames: ['state'],
    registers: [context.metrics],
    collect(): void {
      for (const [state, count] of Object.entries(pool.getTaskCounts())) this.set({ state }, count);
    },
  });

  app.removeAllContentTypeParsers();
  app.addContentTypeParser(PHOTO_MEDIA_TYPES, { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );
  app.post(
    '/ocr',
    {
      config: { access: 'public', rateLimit: OCR_RATE_LIMIT },
      bodyLimit: PHOTO_LIMITS.byteCount,
      schema: {
        summary: 'Reads the lines of a menu from the JPEG, PNG or WebP image in the body',
        querystring: ocrQuerySchema,
        response: { 200: ocrResponseSchema },
      },
    },
    async ({ body, query }, reply) => {
      if (!Buffer.isBuffer(body)) throw new ApiError(400, 'invalid_request', 'body must be an image');
      const disconnection = new AbortController();
      reply.raw.once('close', () => disconnection.abort());
      return { lines: await pool.recognisePhoto(body, query.language, disconnection.signal) };
    },
  );
}
