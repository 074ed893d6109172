import { PASSWORD_RESET_LINK } from './accounts/password-reset-routes';
import type { MailedLinkKind } from './mail/mailed-links';
import { EMAIL_CONFIRMATION_LINK } from './restaurants/email-confirmation-routes';
import { STAFF_INVITATION_LINK } from './staff/invitations';

export const MAILED_LINK_KINDS: readonly MailedLinkKind[] = [
  PASSWORD_RESET_LINK,
  EMAIL_CONFIRMATION_LINK,
  STAFF_INVITATION_LINK,
];
