import { PASSWORD_RESET_LINK } from './accounts/password-reset-routes';
import type { MailedLinkKind } from './mail/mailed-links';

export const MAILED_LINK_KINDS: readonly MailedLinkKind[] = [PASSWORD_RESET_LINK];
