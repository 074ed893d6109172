import type { Environment } from '../../apps/server/src/settings';
import { startMailCatcher, type CaughtMail, type MailCatcher } from './mail-catcher';

/** Fixed, so that replicas share it and sessions survive a restart of the dev server. */
const DEVELOPMENT_SESSION_SECRET = 'development-session-secret-not-for-production';

export interface AccountStandIns {
  /** The settings that point a server at these stand-ins. */
  environment: Environment;
  mailCatcher: MailCatcher;
  close(): Promise<void>;
}

function printMail({ to, subject, link }: CaughtMail): void {
  console.log(`Mail to ${to}: ${subject}\n  ${link}`);
}

export async function startAccountStandIns(options: { printsLinks: boolean }): Promise<AccountStandIns> {
  const mailCatcher = await startMailCatcher({ onMail: options.printsLinks ? printMail : undefined });
  return {
    environment: {
      SESSION_SECRET: DEVELOPMENT_SESSION_SECRET,
      SMTP_URL: mailCatcher.url,
      MAIL_FROM: 'Menu Assistant <no-reply@example.test>',
    },
    mailCatcher,
    close: () => mailCatcher.close(),
  };
}
