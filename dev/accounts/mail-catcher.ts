import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

const MAIL_TIMEOUT_MS = 20_000;

export interface CaughtMail {
  to: string;
  subject: string;
  text: string;
  /** The first URL in `text`. */
  link: string | undefined;
}

export interface MailCatcher {
  url: string;
  /** The mails that `takeMail` has not returned, oldest first. */
  mails: CaughtMail[];
  /** Removes and returns the oldest mail to `recipient`, waiting for one if necessary. */
  takeMail(recipient: string): Promise<CaughtMail>;
  close(): Promise<void>;
}

/** Starts an SMTP server on loopback that keeps mail in memory. `port` defaults to an ephemeral one. */
export async function startMailCatcher(
  options: { port?: number; onMail?: (mail: CaughtMail) => void } = {},
): Promise<MailCatcher> {
  const mails: CaughtMail[] = [];
  const events = new EventEmitter();

  async function storeMail(stream: NodeJS.ReadableStream): Promise<void> {
    const { to, subject = '', text = '' } = await PostalMime.parse(await buffer(stream));
    const mail = { to: to?.[0]?.address ?? '', subject, text, link: /https?:\/\/\S+/.exec(text)?.[0] };
    mails.push(mail);
    options.onMail?.(mail);
    events.emit('mail');
  }

  async function takeMail(recipient: string): Promise<CaughtMail> {
    const signal = AbortSignal.timeout(MAIL_TIMEOUT_MS);
    for (;;) {
      const mail = mails.find(({ to }) => to === recipient);
      if (mail) {
        mails.splice(mails.indexOf(mail), 1);
        return mail;
      }
      await once(events, 'mail', { signal });
    }
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, _session, callback) => void storeMail(stream).then(() => callback(), callback),
  });
  // A sender that is killed mid-mail resets its connection.
  smtpServer.on('error', (error: Error) => console.error(`Mail catcher: ${error.message}`));
  const netServer = smtpServer.listen(options.port ?? 0, '127.0.0.1');
  await once(netServer, 'listening');

  return {
    url: `smtp://127.0.0.1:${(netServer.address() as AddressInfo).port}`,
    mails,
    takeMail,
    close: () => new Promise((resolve) => smtpServer.close(() => resolve())),
  };
}
