import { html } from '@companion/domain';
import { z } from 'zod';
import { eraseAccount } from '../deletion.ts';
import { countTryFrom } from '../rate-limits.ts';
import { emailField, passwordField, type Field } from './fields.ts';
import { serveForm, type PageTools } from './form.ts';
import { forgotPasswordLink } from './reset-password.ts';

const understoodField: Field = {
  label: "I understand that this can't be undone",
  type: 'checkbox',
  rule: z.string().min(1, 'Check the box to go on.'),
};

/** Google Play requires a way to delete an account without the app. */
export function serveDeletionPage(tools: PageTools): void {
  const { context, passwords } = tools;
  serveForm<'email' | 'password' | 'understood'>(tools, '/auth/delete-account', (request) => ({
    title: 'Delete account',
    lead: 'This erases your vehicles, service records, bookings, insurance details, accident reports and photos.',
    fields: { email: emailField, password: passwordField, understood: understoodField },
    button: html`<button class="danger">Delete account</button>${forgotPasswordLink()}`,
    after: html`<p class="note">
      We keep only a random account number, so that each of your phones knows to erase its copy.
    </p>`,
    async submit({ email, password }) {
      await countTryFrom(context, 'passwordsPerAddress', request);
      const owner = await (await passwords()).signIn({ email, password });
      if (!owner)
        return { errors: { password: 'The email or password is not right, or the account is already deleted.' } };
      await eraseAccount(context, owner.accountId);
      const lead = 'Your data is erased. Each of your phones erases its copy when it next connects.';
      return { page: { title: 'Account deleted', lead } };
    },
  }));
}
