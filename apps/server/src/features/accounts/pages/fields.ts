import { html, textOfAtMost, type Html } from '@companion/domain';
import { z } from 'zod';

export interface Field {
  label: string;
  type: 'text' | 'email' | 'password' | 'checkbox' | 'hidden';
  attributes?: Html;
  hint?: string;
  rule: z.ZodType<string, string>;
}

export const nameField: Field = {
  label: 'Name',
  type: 'text',
  attributes: html`autocomplete="name" autocapitalize="words"`,
  rule: textOfAtMost(100)
    .trim()
    .min(1, 'Enter your name.')
    .regex(/^\P{Cc}*$/u, 'Enter your name on one line.'),
};

export const emailField: Field = {
  label: 'Email',
  type: 'email',
  attributes: html`autocomplete="username" autocapitalize="none" spellcheck="false"`,
  rule: textOfAtMost(254).trim().toLowerCase().pipe(z.email('Enter an email address, such as name@example.com.')),
};

// 8 and 128 are better-auth's own bounds.
export const passwordField: Field = {
  label: 'Password',
  type: 'password',
  attributes: html`autocomplete="current-password"`,
  rule: textOfAtMost(128).min(1, 'Enter your password.'),
};

export const newPasswordField: Field = {
  ...passwordField,
  attributes: html`autocomplete="new-password" minlength="8"`,
  hint: 'At least 8 characters.',
  rule: textOfAtMost(128).min(8, 'Use at least 8 characters.'),
};

export interface FieldState {
  typed?: string;
  error?: string;
  focused?: boolean;
}

export function renderField(name: string, field: Field, { typed, error, focused }: FieldState): Html {
  const { label, type, attributes, hint } = field;
  if (type === 'hidden') return html`<input type="hidden" name="${name}" value="${typed}" />`;
  const remark = error ?? hint;
  const remarkId = `${name}-remark`;
  const content = {
    text: html`value="${typed}"`,
    email: html`value="${typed}"`,
    checkbox: Boolean(typed) && html`checked`,
    // A password is never written into a page.
    password: undefined,
  }[type];
  const input = html`<input
    id="${name}"
    name="${name}"
    type="${type}"
    required
    ${attributes}
    ${content}
    ${remark && html`aria-describedby="${remarkId}"`}
    ${error && html`aria-invalid="true"`}
    ${focused && html`autofocus`}
  />`;
  return html`<div class="field">
    ${type === 'checkbox' ? html`<label class="check">${input}${label}</label>` : html`<label for="${name}">${label}</label>${input}`}
    ${remark && html`<p id="${remarkId}" class="${error ? 'error' : 'note'}">${remark}</p>`}
  </div>`;
}
