import { staffInvitationRequestSchema, staffListSchema } from '@menu/contract';
import { z } from 'zod';
import { getRestaurantId } from '../accounts/access-control';
import type { ServerContext } from '../context';
import type { AppInstance } from '../http/app-instance';
import { OWNER_ACCESS, runOwnerTransaction } from '../restaurants/owner-transaction';
import { getRestaurant } from '../restaurants/queries';
import { cancelInvitation, listInvitations, sendInvitation } from './invitations';
import { listMembers, removeMember } from './members';

export function registerStaffRoutes(app: AppInstance, context: ServerContext): void {
  const deletionOptions = { config: OWNER_ACCESS, schema: { params: z.object({ id: z.uuid() }) } };

  app.get(
    '/owner/staff',
    { config: OWNER_ACCESS, schema: { response: { 200: staffListSchema } } },
    async (request) => ({
      members: await listMembers(context.database, getRestaurantId(request)),
      invitations: await listInvitations(context, getRestaurantId(request)),
    }),
  );

  app.delete('/owner/staff/:id', deletionOptions, async (request, reply) => {
    await runOwnerTransaction(context, request, (scope) => removeMember(scope, request.params.id));
    return reply.status(204).send();
  });

  app.post(
    '/owner/invitations',
    { config: OWNER_ACCESS, schema: { body: staffInvitationRequestSchema } },
    async (request, reply) => {
      await sendInvitation(
        context,
        await getRestaurant(context.database, getRestaurantId(request)),
        request.body,
      );
      return reply.status(204).send();
    },
  );

  app.delete('/owner/invitations/:id', deletionOptions, async (request, reply) => {
    await cancelInvitation(context, getRestaurantId(request), request.params.id);
    return reply.status(204).send();
  });
}
