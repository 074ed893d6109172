import type { ServerContext } from './context';
import { deleteExpiredRows } from './jobs/delete-expired-rows';
import { runPeriodically } from './jobs/run-periodically';
import { deliverMailedLink } from './mail/deliver-mailed-link';
import { MAILED_LINK_KINDS } from './mailed-link-kinds';

const CLEANUP_INTERVAL_MS = 3_600_000;

export interface Workers {
  stop(): Promise<void>;
}

export async function startWorkers(context: ServerContext): Promise<Workers> {
  const tasks = [
    context.jobQueue.startWorker('mailed-link', (linkId) =>
      deliverMailedLink(context, MAILED_LINK_KINDS, linkId),
    ),
    runPeriodically(context.logger, CLEANUP_INTERVAL_MS, () => deleteExpiredRows(context)),
  ];
  return {
    async stop() {
      await Promise.all(tasks.map((task) => task.stop()));
    },
  };
}
