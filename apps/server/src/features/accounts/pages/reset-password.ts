import { html, SIGN_IN_PAGE_PATH, type Html } from '@companion/domain';
import { z } from 'zod';
import { RESET_LINK_MINUTES, RESET_PAGE_PATH } from '../mail.ts';
import { countTryFrom } from '../rate-limits.ts';
import { addressWith, findAppReturn, type AppReturn } from './app-return.ts';
import { emailField, newPasswordField } from './fields.ts';
import { serveForm, type PageTools } from './form.ts';
import { DeadEnd, WEB_APP_LINK } from './layout.ts';

const FORGOT_PAGE_PATH = '/auth/forgot-password';

const linkSchema = z.object({ token: z.string().regex(/^[\w-]{1,100}$/) });

export function forgotPasswordLink(appReturn?: AppReturn): Html {
  return html`<a href="${addressWith(FORGOT_PAGE_PATH, appReturn)}">Forgot your password?</a>`;
}

function spentLink(): DeadEnd {
  return new DeadEnd(400, {
    title: 'This link has expired',
    lead: `A reset link works once, for ${RESET_LINK_MINUTES} minutes. If you just saved a new password, sign in with it.`,
    body: html`<a class="primary" href="${FORGOT_PAGE_PATH}">Get a new link</a>`,
  });
}

export function serveResetPages(tools: PageTools): void {
  const { context, passwords } = tools;

  serveForm<'email'>(tools, FORGOT_PAGE_PATH, (request) => {
    const appReturn = findAppReturn(context, request);
    const back =
      appReturn && html`<a class="outlined" href="${addressWith(SIGN_IN_PAGE_PATH, appReturn)}">Back to sign in</a>`;
    return {
      title: 'Reset password',
      lead: "We'll email you a link to choose a new one.",
      fields: { email: emailField },
      button: html`<button class="primary">Send link</button>`,
      after: back,
      async submit({ email }) {
        await countTryFrom(context, 'resetMailsPerAddress', request);
        await (await passwords()).requestReset(email);
        const [title, whereabouts] = context.settings.SMTP_URL
          ? ['Check your email', "an email is on its way. If it doesn't arrive, check your spam folder"]
          : ['Check the console', "a link is in the server's console, since this sample sends no email"];
        const lead = html`If <strong>${email}</strong> has an account, ${whereabouts}. A link works for
          ${String(RESET_LINK_MINUTES)} minutes.`;
        return { page: { title, lead, body: back } };
      },
    };
  });

  serveForm<'email' | 'password'>(tools, RESET_PAGE_PATH, async (request) => {
    const token = linkSchema.safeParse(request.query).data?.token;
    const email = token && (await (await passwords()).emailToReset(token));
    if (!token || !email) throw spentLink();
    return {
      title: 'New password',
      lead: 'Saving it signs you out on every device.',
      fields: {
        // Shown so that a password manager knows which entry to update. Only the link decides the account.
        email: { ...emailField, attributes: html`autocomplete="username" readonly`, rule: z.string() },
        password: newPasswordField,
      },
      shown: { email },
      button: html`<button class="primary">Save password</button>`,
      async submit({ password }) {
        await countTryFrom(context, 'passwordsPerAddress', request);
        if (!(await (await passwords()).reset(token, password))) return { page: spentLink().page };
        return {
          page: {
            title: 'Password changed',
            lead: 'Go back to the app and sign in with your new password.',
            body: WEB_APP_LINK,
          },
        };
      },
    };
  });
}
