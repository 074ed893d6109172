import { createTransport, type Transporter } from 'nodemailer';
import type { CoreDependencies } from '../context';
import { startJobQueue, type JobQueue } from '../jobs/job-queue';
import { createJwtIssuer, type TokenIssuer } from './token-issuer';

const SMTP_TIMEOUT_MS = 10_000;

export interface AccountDependencies {
  tokenIssuer: TokenIssuer;
  jobQueue: JobQueue;
  mailer: Transporter;
}

export async function createAccountDependencies(core: CoreDependencies): Promise<AccountDependencies> {
  const { settings, clock } = core;
  return {
    tokenIssuer: await createJwtIssuer(settings.SESSION_SECRET, clock),
    jobQueue: await startJobQueue(core),
    mailer: createTransport(
      {
        url: settings.SMTP_URL,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      },
      { from: settings.MAIL_FROM },
    ),
  };
}
