import { formatDay, html, SIGN_IN_PAGE_PATH, type Html } from '@companion/domain';
import type { ServerContext } from '../../../feature.ts';
import type { Owner } from '../../../http/serve-endpoint.ts';
import { AccountRows } from '../../sync/index.ts';
import { confirmationOf, createAccount, describeAccount, holderOf, type NewAccount } from '../addresses.ts';
import { beginProof, CONFIRM_PAGE_PATH, holdSession, newTicket } from '../email-proofs.ts';
import { admitGuest } from '../guests.ts';
import { countTryFrom } from '../rate-limits.ts';
import { openSession } from '../sessions.ts';
import { addressWith, addressWithCode, requireAppReturn, type AppReturn } from './app-return.ts';
import { LATER_PATH, sendCode, ticketRule, visitWith } from './confirm-email.ts';
import { emailField, nameField, newPasswordField, passwordField, type Field } from './fields.ts';
import { serveForm, type PageTools } from './form.ts';
import type { Page } from './layout.ts';
import { forgotPasswordLink } from './reset-password.ts';

const CREATE_ACCOUNT_PATH = '/auth/create-account';
const GUEST_PATH = '/auth/guest';

/** It comes with the form, so that both posts of a double tap share one code. */
const ticketField: Field = { label: '', type: 'hidden', rule: ticketRule.catch(newTicket) };

function signUpOnTrust({ db, now }: ServerContext, account: NewAccount): Promise<Owner | undefined> {
  return db.transaction().execute(async (trx) => {
    const accountId = await createAccount(trx, account, now());
    return accountId ? { accountId, sessionId: await openSession(trx, accountId, now()) } : undefined;
  });
}

/** Back to the app, unless the owner is first asked to confirm the address. */
async function addressAfterSignIn(context: ServerContext, appReturn: AppReturn, owner: Owner): Promise<string> {
  const { email, emailConfirmed } = await describeAccount(context, owner.accountId);
  if (!email || emailConfirmed !== false) return addressWithCode(context, appReturn, owner.sessionId);
  const visit = visitWith(newTicket(), appReturn);
  await beginProof(context, visit.secret, { sessionId: owner.sessionId, email });
  return visit.addressOf(CONFIRM_PAGE_PATH);
}

/** After a restore, an owner who made the account again with the same password has two. */
async function choicePage(context: ServerContext, appReturn: AppReturn, owners: Owner[]): Promise<Page> {
  const choices = [];
  for (const { accountId, sessionId } of owners) {
    const { createdAt } = await describeAccount(context, accountId);
    const { length } = await new AccountRows(context.db, accountId).list('vehicle', null);
    const label = `Made ${formatDay(createdAt.slice(0, 10))}, with ${length} ${length === 1 ? 'vehicle' : 'vehicles'}`;
    const visit = visitWith(newTicket(), appReturn);
    await holdSession(context, visit.secret, sessionId);
    choices.push(
      html`<form method="post" action="${visit.addressOf(LATER_PATH)}">
        <button class="outlined">${label}</button>
      </form>`,
    );
  }
  return {
    title: 'Choose an account',
    lead: 'This email and password open more than one. You can sign in again to open another.',
    body: html`<section>${choices}</section>`,
  };
}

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
        const { signIn, signInToOthers } = await passwords();
        const owner = await signIn(details);
        if (!owner) return { errors: { password: 'The email or password is not right. Check both and try again.' } };
        const others = await signInToOthers(details, owner.accountId);
        if (others.length > 0) return { page: await choicePage(context, appReturn, [owner, ...others]) };
        return { redirect: await addressAfterSignIn(context, appReturn, owner) };
      },
    };
  });

  serveForm<'name' | 'email' | 'password' | 'ticket'>(tools, CREATE_ACCOUNT_PATH, (request) => {
    const appReturn = requireAppReturn(context, request);
    return {
      title: 'Create account',
      lead: `Keep your garage safe, on any phone.${context.profile.sample ? '' : " We'll email you a code to finish."}`,
      fields: { name: nameField, email: emailField, password: newPasswordField, ticket: ticketField },
      shown: { ticket: newTicket() },
      button: html`<button class="primary">Create account</button>`,
      after: html`<section>
        <p class="divider">Already have an account?</p>
        <a class="outlined" href="${addressWith(SIGN_IN_PAGE_PATH, appReturn)}">Sign in</a>
      </section>`,
      async submit({ name, email, password, ticket }) {
        await countTryFrom(context, 'newAccountsPerAddress', request);
        const { hash, signIn } = await passwords();
        const account = { name, email, passwordHash: await hash(password) };
        let owner = context.profile.sample ? await signUpOnTrust(context, account) : undefined;
        const holder = await holderOf(context.db, email);
        // With no script to disable the button, a double tap posts twice, and the browser follows the second reply.
        if (holder) owner ??= await signIn({ email, password });
        if (owner) return { redirect: await addressAfterSignIn(context, appReturn, owner) };
        if (holder && confirmationOf(context, holder) !== false) {
          return { errors: { email: 'This email already has an account. Sign in instead.' } };
        }
        const visit = visitWith(ticket, appReturn);
        await beginProof(context, visit.secret, account);
        return { redirect: await sendCode(tools, request, visit, email) };
      },
    };
  });

  pages.post(GUEST_PATH, async (request, reply) => {
    const appReturn = requireAppReturn(context, request);
    return reply.redirect(await addressWithCode(context, appReturn, await admitGuest(context, request)), 303);
  });
}
