import PgBoss from 'pg-boss';
import type { CoreDependencies } from '../context';
import { runPeriodically, type PeriodicTask } from './run-periodically';

const POLL_INTERVAL_MS = 500;
const MAINTENANCE_INTERVAL_SECONDS = 10;

/** A job whose worker died is retried after `expireInSeconds`. The retries span at least 18 hours. */
const JOB_OPTIONS = { expireInSeconds: 45, retryLimit: 16, retryDelay: 1, retryBackoff: true };

const QUEUE_NAMES = ['mailed-link'] as const;

type QueueName = (typeof QUEUE_NAMES)[number];

/** A job holds only the id of a row, so the queue's archive has no personal data or tokens. */
export interface JobQueue {
  enqueueJob(queueName: QueueName, rowId: string): Promise<void>;
  /** `handleJob` runs at least once for each job, and again whenever it rejects. */
  startWorker(queueName: QueueName, handleJob: (rowId: string) => Promise<void>): PeriodicTask;
  close(): Promise<void>;
}

export async function startJobQueue({ database, logger }: CoreDependencies): Promise<JobQueue> {
  const boss = new PgBoss({
    db: { executeSql: (text, values) => database.$client.query(text, values) },
    schedule: false,
    maintenanceIntervalSeconds: MAINTENANCE_INTERVAL_SECONDS,
  });
  boss.on('error', (error) => logger.error({ err: error }, 'job queue maintenance failed'));
  await boss.start();
  for (const queueName of QUEUE_NAMES) await boss.createQueue(queueName);

  return {
    async enqueueJob(queueName, rowId) {
      await boss.send(queueName, { rowId }, JOB_OPTIONS);
    },

    // `boss.work` does not await `complete` and `fail`, so a lost connection there ends the process.
    startWorker: (queueName, handleJob) =>
      runPeriodically(logger, POLL_INTERVAL_MS, async (signal) => {
        while (!signal.aborted) {
          const [job] = await boss.fetch<{ rowId: string }>(queueName);
          if (!job) return;
          try {
            await handleJob(job.data.rowId);
            await boss.complete(queueName, job.id);
          } catch (error) {
            logger.warn({ err: error, queueName, jobId: job.id }, 'job failed');
            await boss.fail(queueName, job.id);
          }
        }
      }),

    close: () => boss.stop({ graceful: false }),
  };
}
