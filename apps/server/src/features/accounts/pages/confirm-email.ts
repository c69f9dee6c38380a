import { html, SIGN_IN_PAGE_PATH, type Html } from '@companion/domain';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { ServerContext } from '../../../feature.ts';
import { HttpProblem } from '../../../http/problem.ts';
import { holderOf } from '../addresses.ts';
import {
  checkCode,
  CODE_DIGITS,
  CODE_MINUTES,
  CONFIRM_PAGE_PATH,
  findProof,
  finishProof,
  mailCode,
  type CodeRefusal,
  type EmailProof,
} from '../email-proofs.ts';
import { countTry, countTryFrom } from '../rate-limits.ts';
import { addressWith, addressWithCode, findAppReturn, type AppReturn } from './app-return.ts';
import { emailField, renderField, type Field } from './fields.ts';
import { serveForm, type Outcome, type PageTools } from './form.ts';
import { DeadEnd, WEB_APP_LINK } from './layout.ts';

const CODE_PAGE_PATH = '/auth/email-code';
export const LATER_PATH = '/auth/confirm-later';

export const ticketRule = z.string().regex(/^[\w-]{43}$/);

const codeField: Field = {
  label: 'Code',
  type: 'text',
  attributes: html`autocomplete="one-time-code" inputmode="numeric"`,
  rule: z
    .string()
    .transform((typed) => typed.replace(/[\s-]/g, ''))
    .pipe(z.string().regex(new RegExp(`^\\d{${CODE_DIGITS}}$`), `Enter the ${CODE_DIGITS} digits from the email.`)),
};

const TAKEN = 'Another account has this email. Use another address, or sign in to that account.';
const REFUSALS: Record<Exclude<CodeRefusal, 'gone'>, string> = {
  wrong: 'That code is not right. Check the newest email and try again.',
  late: 'That code has expired. Choose "Send again" for a new one.',
  tooManyTries: 'That was too many wrong codes. Choose "Send again" for a new one.',
  taken: TAKEN,
};

/** One owner's way through these pages. It has no `appReturn` when a signed-in app opened them. */
export interface Visit {
  secret: string;
  appReturn?: AppReturn;
  addressOf(path: string): string;
}

export function visitWith(ticket: string, appReturn?: AppReturn): Visit {
  return {
    // The ticket works only with the sign-in that it began in, so only that app can be given the session.
    secret: ticket + (appReturn?.code_challenge ?? ''),
    appReturn,
    addressOf: (path) => `${path}?${new URLSearchParams({ ...appReturn, ticket })}`,
  };
}

function expired(appReturn?: AppReturn): DeadEnd {
  const title = 'This page has expired';
  if (!appReturn) {
    const lead = 'Go back to the app. If it still asks you to confirm your email, start again from there.';
    return new DeadEnd(400, { title, lead, body: WEB_APP_LINK });
  }
  return new DeadEnd(400, {
    title,
    lead: 'If you already typed your code, sign in. If not, start again from the sign-in page.',
    body: html`<a class="primary" href="${addressWith(SIGN_IN_PAGE_PATH, appReturn)}">Back to sign in</a>`,
  });
}

async function resumeVisit(context: ServerContext, request: FastifyRequest): Promise<Visit & { proof: EmailProof }> {
  const ticket = z.object({ ticket: ticketRule }).safeParse(request.query).data?.ticket;
  const visit = visitWith(ticket ?? '', findAppReturn(context, request));
  const proof = ticket && (await findProof(context, visit.secret));
  if (!proof) throw expired(visit.appReturn);
  return { ...visit, proof };
}

/** Mails the code and returns the address of the page that takes it. */
export async function sendCode(
  { context, mailer }: PageTools,
  request: FastifyRequest,
  visit: Visit,
  email: string,
): Promise<string> {
  await countTryFrom(context, 'codeMailsPerAddress', request);
  await countTry(context, 'codeMailsPerVisit', visit.secret);
  await countTry(context, 'codeMailsPerEmail', email);
  if (await mailCode(context, visit.secret, email, (code) => mailer.sendCode(email, code))) {
    return visit.addressOf(CODE_PAGE_PATH);
  }
  throw new HttpProblem(503, "We couldn't send the email. Check the address, or try again in a few minutes.");
}

/** An account that exists can put this off, so that a mail fault never locks an owner out. */
function laterButton({ proof, appReturn, addressOf }: Visit & { proof: EmailProof }): Html | undefined {
  if (!proof.sessionId || !appReturn) return undefined;
  return html`<form method="post" action="${addressOf(LATER_PATH)}"><button>Not now</button></form>`;
}

export function serveConfirmationPages(tools: PageTools): void {
  const { pages, context } = tools;

  serveForm<'email'>(tools, CONFIRM_PAGE_PATH, async (request) => {
    const visit = await resumeVisit(context, request);
    const { proof } = visit;
    if (proof.finished) throw expired(visit.appReturn);
    const hasLiveCode = (proof.codeExpiresAt ?? '') > context.now().toISOString();
    return {
      title: 'Confirm your email',
      lead: "Check the address, and correct it if it's wrong. Once it's confirmed, you can reset a forgotten password.",
      fields: { email: emailField },
      shown: { email: proof.email },
      button: html`<button class="primary">Send code</button>
        ${hasLiveCode && html`<a href="${visit.addressOf(CODE_PAGE_PATH)}">I have a code</a>`}`,
      after: laterButton(visit),
      async submit({ email }) {
        // Counted as a sign-up is, since the answer tells whether an email has an account.
        await countTryFrom(context, 'newAccountsPerAddress', request);
        if ((await holderOf(context.db, email))?.emailVerified) return { errors: { email: TAKEN } };
        const codePage = await sendCode(tools, request, visit, email);
        return { redirect: proof.codeExpiresAt && proof.email === email ? `${codePage}&again` : codePage };
      },
    };
  });

  serveForm<'code'>(tools, CODE_PAGE_PATH, async (request) => {
    const visit = await resumeVisit(context, request);
    const { proof, appReturn } = visit;
    const isRepeat = 'again' in (request.query as object);
    const hasEarlierAccount = !proof.sessionId && Boolean(await holderOf(context.db, proof.email));
    return {
      title: 'Check your email',
      lead: proof.codeExpiresAt
        ? html`We sent ${isRepeat ? 'another email' : 'a code'} to <strong>${proof.email}</strong>. The code works for
            ${String(CODE_MINUTES)} minutes.`
        : html`The email to <strong>${proof.email}</strong> wasn't sent. Check the address and send it again.`,
      fields: { code: codeField },
      button: html`${
          hasEarlierAccount &&
          html`<p class="note">
            An earlier account gave this address. Confirming makes a new, empty one. If the earlier one is yours, sign
            in to it instead.
          </p>`
        }<button class="primary">Confirm</button>`,
      after: html`<p class="divider">Wrong address, or no email?</p>
        <form class="card" method="post" action="${visit.addressOf(CONFIRM_PAGE_PATH)}" novalidate>
          ${renderField('email', { ...emailField, hint: 'Check your spam folder too.' }, { typed: proof.email })}
          <button class="tinted">Send again</button>
        </form>
        ${laterButton(visit) ?? (appReturn && html`<a href="${addressWith(SIGN_IN_PAGE_PATH, appReturn)}">Back to sign in</a>`)}`,
      async submit({ code }): Promise<Outcome<'code'>> {
        await countTryFrom(context, 'passwordsPerAddress', request);
        const checked = await checkCode(context, visit.secret, code);
        if ('refusal' in checked) {
          if (checked.refusal === 'gone') return { page: expired(appReturn).page };
          return { errors: { code: REFUSALS[checked.refusal] } };
        }
        if (appReturn) return { redirect: await addressWithCode(context, appReturn, checked.sessionId) };
        const lead = html`You now sign in with <strong>${proof.email}</strong>. Close this page and go back to the app.`;
        return { page: { title: 'Email confirmed', lead } };
      },
    };
  });

  pages.post(LATER_PATH, async (request, reply) => {
    const { proof, secret, appReturn } = await resumeVisit(context, request);
    if (!proof.sessionId || !appReturn) throw expired(appReturn);
    if (!proof.finished) await finishProof(context.db, secret, proof.sessionId, context.now());
    return reply.redirect(await addressWithCode(context, appReturn, proof.sessionId), 303);
  });
}
