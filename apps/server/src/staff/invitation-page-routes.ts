import { displayNameSchema } from '@menu/contract';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { describePasswordProblem, verifyPassword } from '../accounts/passwords';
import { users } from '../accounts/schema';
import { createUser, findUserByEmail, type UserRow } from '../accounts/users';
import type { ServerContext } from '../context';
import type { AppInstance } from '../http/app-instance';
import { linkPageOptions, linkQuerySchema, sendInvalidLinkPage } from '../mail/link-page';
import { consumeMailedLink, findMailedLink, type MailedLink } from '../mail/mailed-links';
import { sendPage } from '../pages/send-page';
import { translateOwnerText } from '../restaurants/texts';
import { buildInvitationDonePage, buildInvitationPage } from './invitation-page';
import { isOwnerInvitation, STAFF_INVITATION_LINK } from './invitations';

const formSchema = z.object({
  displayName: z.string().trim().max(1000).default(''),
  password: z.string().max(1000),
});

type InvitationForm = z.infer<typeof formSchema>;

async function describeFormProblem(
  { language, email }: MailedLink,
  account: UserRow | undefined,
  { displayName, password }: InvitationForm,
): Promise<string | undefined> {
  if (!account) {
    const isNameValid = displayNameSchema.safeParse(displayName).success;
    return isNameValid
      ? describePasswordProblem(password, email, language)
      : translateOwnerText(language, 'displayNameInvalid');
  }
  // Anyone can sign up with an unconfirmed address. The password proves that the invitee controls the account.
  if (!(await verifyPassword(password, account.passwordHash)))
    return translateOwnerText(language, 'passwordWrong');
  return account.canManageRestaurant ? translateOwnerText(language, 'alreadyOwner') : undefined;
}

/** Returns false if a concurrent request has used or cancelled `token`. */
function acceptInvitation(
  { database, clock }: ServerContext,
  token: string,
  account: UserRow | undefined,
  form: InvitationForm,
): Promise<boolean> {
  return database.transaction(async (transaction) => {
    const link = await consumeMailedLink(transaction, STAFF_INVITATION_LINK, token, clock.getCurrentTime());
    if (!link) return false;
    const membership = {
      role: 'staff',
      restaurantId: link.restaurantId,
      canManageRestaurant: isOwnerInvitation(link),
      isEmailConfirmed: true,
    } as const;
    if (account) await transaction.update(users).set(membership).where(eq(users.id, account.id));
    else
      await createUser(transaction, { ...form, ...membership, email: link.email, uiLanguage: link.language });
    return true;
  });
}

export function registerInvitationPageRoutes(app: AppInstance, context: ServerContext): void {
  const { database, clock } = context;

  app.get(
    STAFF_INVITATION_LINK.path,
    { ...linkPageOptions, schema: { querystring: linkQuerySchema } },
    async ({ query }, reply) => {
      const link = await findMailedLink(database, STAFF_INVITATION_LINK, query.token, clock.getCurrentTime());
      if (!link) return sendInvalidLinkPage(reply);
      const account = await findUserByEmail(database, link.email);
      return sendPage(reply, buildInvitationPage(link, { hasAccount: account !== undefined }));
    },
  );

  app.post(
    STAFF_INVITATION_LINK.path,
    { ...linkPageOptions, schema: { querystring: linkQuerySchema, body: formSchema } },
    async ({ query, body: form }, reply) => {
      const link = await findMailedLink(database, STAFF_INVITATION_LINK, query.token, clock.getCurrentTime());
      if (!link) return sendInvalidLinkPage(reply);
      const account = await findUserByEmail(database, link.email);
      const errorText = await describeFormProblem(link, account, form);
      if (errorText) {
        const formState = { hasAccount: account !== undefined, displayName: form.displayName, errorText };
        return sendPage(reply.status(400), buildInvitationPage(link, formState));
      }
      const isAccepted = await acceptInvitation(context, query.token, account, form);
      return isAccepted ? sendPage(reply, buildInvitationDonePage(link)) : sendInvalidLinkPage(reply);
    },
  );
}
