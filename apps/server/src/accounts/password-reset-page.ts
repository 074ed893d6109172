import { MIN_PASSWORD_LENGTH } from '@menu/contract';
import type { MailedLink } from '../mail/mailed-links';
import { html, type Html } from '../pages/html';
import type { Page } from '../pages/send-page';
import { translateAccountText } from './texts';

export function renderNewPasswordField(label: string): Html {
  return html`<label for="password">${label}</label>
    <input
      id="password"
      name="password"
      type="password"
      autocomplete="new-password"
      minlength="${MIN_PASSWORD_LENGTH}"
      required
    />`;
}

/** The hidden user name tells a password manager which of its entries to update. */
export function buildResetFormPage({ language, email }: MailedLink, errorText?: string): Page {
  return {
    language,
    title: translateAccountText(language, 'resetTitle'),
    body: html`<form method="post">
      <p><bdi>${email}</bdi></p>
      <div hidden><input type="email" autocomplete="username" value="${email}" readonly /></div>
      ${renderNewPasswordField(translateAccountText(language, 'newPassword'))}
      ${errorText && html`<p role="alert">${errorText}</p>`}
      <button>${translateAccountText(language, 'savePassword')}</button>
    </form>`,
  };
}

export function buildResetDonePage({ language }: MailedLink): Page {
  return {
    language,
    title: translateAccountText(language, 'resetDoneTitle'),
    body: html`<p>${translateAccountText(language, 'resetDoneBody')}</p>`,
  };
}
