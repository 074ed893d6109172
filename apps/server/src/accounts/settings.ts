import { z } from 'zod';

export const accountSettingsShape = {
  SESSION_SECRET: z.string().min(32, 'must have at least 32 characters: openssl rand -base64 32'),
  /** A Nodemailer connection URL, such as smtps://user:password@smtp.example.com. */
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
};
