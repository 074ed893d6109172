import {
  accountExportSchema,
  changePasswordRequestSchema,
  updateUserRequestSchema,
  userSchema,
} from '@menu/contract';
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { ApiError } from '../http/api-error';
import type { AppInstance } from '../http/app-instance';
import { getClientNetwork } from '../rate-limits/rate-limit';
import { getAuthentication, getSignedInUser } from './access-control';
import { deleteAccount } from './delete-account';
import { exportAccount } from './export-account';
import { replacePassword } from './passwords';
import { SIGN_IN_LIMIT_PER_NETWORK } from './rate-limits';
import { users } from './schema';
import { getUser } from './users';
import { verifyCredentials } from './verify-credentials';

export function registerAccountRoutes(app: AppInstance, context: ServerContext): void {
  const { database } = context;

  app.get('/me', { schema: { response: { 200: userSchema } } }, async (request) => getSignedInUser(request));

  app.patch(
    '/me',
    { schema: { body: updateUserRequestSchema, response: { 200: userSchema } } },
    async (request) => {
      const { id } = getSignedInUser(request);
      if (Object.keys(request.body).length > 0)
        await database.update(users).set(request.body).where(eq(users.id, id));
      return getUser(database, id);
    },
  );

  app.post(
    '/me/password',
    { config: { rateLimit: SIGN_IN_LIMIT_PER_NETWORK }, schema: { body: changePasswordRequestSchema } },
    async (request, reply) => {
      const { user, sessionId } = getAuthentication(request);
      const { currentPassword, newPassword } = request.body;
      const credentials = { email: user.email, password: currentPassword };
      if (!(await verifyCredentials(context, credentials, getClientNetwork(request)))) {
        throw new ApiError(400, 'wrong_password', 'currentPassword is incorrect');
      }
      await database.transaction((transaction) => replacePassword(transaction, user, newPassword, sessionId));
      return reply.status(204).send();
    },
  );

  app.get('/me/export', { schema: { response: { 200: accountExportSchema } } }, (request) =>
    exportAccount(context, getSignedInUser(request)),
  );

  app.delete('/me', async (request, reply) => {
    await deleteAccount(context, getSignedInUser(request));
    return reply.status(204).send();
  });
}
