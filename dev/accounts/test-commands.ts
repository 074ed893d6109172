import type { LocalServer } from '../server/local-server';
import { createTestAccount } from './create-test-account';
import { createTestRestaurant } from './create-test-restaurant';
import type { CaughtMail } from './mail-catcher';

export const accountTestCommands = {
  createAccount: createTestAccount,
  createRestaurant: createTestRestaurant,
  takeMail: (server: LocalServer, recipient: string): Promise<CaughtMail> =>
    server.standIns.mailCatcher.takeMail(recipient),
};
