import { MAX_DISPLAY_NAME_LENGTH } from '@menu/contract';
import { renderNewPasswordField } from '../accounts/password-reset-page';
import type { MailedLink } from '../mail/mailed-links';
import { html, type Html } from '../pages/html';
import type { Page } from '../pages/send-page';
import { translateOwnerText } from '../restaurants/texts';
import { isOwnerInvitation } from './invitations';

interface InvitationFormState {
  hasAccount: boolean;
  displayName?: string;
  errorText?: string;
}

function renderSignInFields(language: string): Html {
  return html`<label for="password">${translateOwnerText(language, 'currentPassword')}</label>
    <input id="password" name="password" type="password" autocomplete="current-password" required />
    <p>${translateOwnerText(language, 'existingAccountNote')}</p>`;
}

function renderSignUpFields(language: string, displayName: string | undefined): Html {
  return html`<label for="displayName">${translateOwnerText(language, 'displayName')}</label>
    <input
      id="displayName"
      name="displayName"
      value="${displayName}"
      autocomplete="name"
      maxlength="${MAX_DISPLAY_NAME_LENGTH}"
      required
    />
    ${renderNewPasswordField(translateOwnerText(language, 'newPassword'))}`;
}

export function buildInvitationPage(
  link: MailedLink,
  { hasAccount, displayName, errorText }: InvitationFormState,
): Page {
  const { language, email, payload } = link;
  return {
    language,
    title: translateOwnerText(language, 'invitationTitle', payload),
    body: html`<p>${translateOwnerText(language, isOwnerInvitation(link) ? 'ownerAccess' : 'staffAccess')}</p>
      <form method="post">
        <label for="email">${translateOwnerText(language, 'email')}</label>
        <input id="email" type="email" autocomplete="username" value="${email}" readonly />
        ${hasAccount ? renderSignInFields(language) : renderSignUpFields(language, displayName)}
        ${errorText && html`<p role="alert">${errorText}</p>`}
        <button>${translateOwnerText(language, 'invitationButton')}</button>
      </form>`,
  };
}

export function buildInvitationDonePage({ language, email, payload }: MailedLink): Page {
  return {
    language,
    title: translateOwnerText(language, 'invitationDoneTitle', payload),
    body: html`<p>${translateOwnerText(language, 'invitationDoneBody', { email })}</p>`,
  };
}
