import { html, SIGN_IN_PAGE_PATH, type Html } from '@companion/domain';
import { admitGuest } from '../guests.ts';
import { countTryFrom } from '../rate-limits.ts';
import { addressWith, addressWithCode, requireAppReturn, type AppReturn } from './app-return.ts';
import { emailField, nameField, newPasswordField, passwordField } from './fields.ts';
import { serveForm, type PageTools } from './form.ts';
import { forgotPasswordLink } from './reset-password.ts';

const CREATE_ACCOUNT_PATH = '/auth/create-account';
const GUEST_PATH = '/auth/guest';

function guestOffer(appReturn: AppReturn): Html {
  return html`<form method="post" action="${addressWith(GUEST_PATH, appReturn)}">
      <button class="tinted">Continue as guest</button>
    </form>
    <p class="note">As a guest, your garage lasts until you sign out.</p>`;
}

export function serveSignInPages(tools: PageTools): void {
  const { pages, context, passwords } = tools;

  serveForm<'email' | 'password'>(tools, SIGN_IN_PAGE_PATH, (request) => {
    const appReturn = requireAppReturn(context, request);
    return {
      title: 'Sign in',
      lead: 'Your vehicles, recalls and service history.',
      fields: { email: emailField, password: passwordField },
      button: html`<button class="primary">Sign in</button>${forgotPasswordLink(appReturn)}`,
      after: html`<section>
        <p class="divider">New here?</p>
        <a class="outlined" href="${addressWith(CREATE_ACCOUNT_PATH, appReturn)}">Create account</a>
        ${context.profile.sample && guestOffer(appReturn)}
      </section>`,
      async submit(details) {
        await countTryFrom(context, 'passwordsPerAddress', request);
        const owner = await (await passwords()).signIn(details);
        if (!owner) return { errors: { password: 'The email or password is not right. Check both and try again.' } };
        return { redirect: await addressWithCode(context, appReturn, owner.sessionId) };
      },
    };
  });

  serveForm<'name' | 'email' | 'password'>(tools, CREATE_ACCOUNT_PATH, (request) => {
    const appReturn = requireAppReturn(context, request);
    return {
      title: 'Create account',
      lead: 'Keep your garage safe, on any phone.',
      fields: { name: nameField, email: emailField, password: newPasswordField },
      button: html`<button class="primary">Create account</button>`,
      after: html`<section>
        <p class="divider">Already have an account?</p>
        <a class="outlined" href="${addressWith(SIGN_IN_PAGE_PATH, appReturn)}">Sign in</a>
      </section>`,
      async submit(details) {
        await countTryFrom(context, 'newAccountsPerAddress', request);
        const { signUp, signIn } = await passwords();
        // With no script to disable the button, a double tap posts twice, and the browser follows the second reply.
        const owner = (await signUp(details)) ?? (await signIn(details));
        if (!owner) return { errors: { email: 'This email already has an account. Sign in instead.' } };
        return { redirect: await addressWithCode(context, appReturn, owner.sessionId) };
      },
    };
  });

  pages.post(GUEST_PATH, async (request, reply) => {
    const appReturn = requireAppReturn(context, request);
    return reply.redirect(await addressWithCode(context, appReturn, await admitGuest(context, request)), 303);
  });
}
