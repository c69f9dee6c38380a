import { html, type Html } from '@companion/domain';
import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { ServerContext } from '../../../feature.ts';
import { problemOf } from '../../../http/problem.ts';
import type { Mailer } from '../mail.ts';
import type { Passwords } from '../passwords.ts';
import { renderField, type Field } from './fields.ts';
import { sendPage, type Page } from './layout.ts';

export interface PageTools {
  pages: FastifyInstance;
  context: ServerContext;
  mailer: Mailer;
  passwords: () => Promise<Passwords>;
}

type ByField<Name extends string> = Partial<Record<Name, string>>;

export type Outcome<Name extends string> = { errors: ByField<Name> } | { page: Page } | { redirect: string };

interface Form<Name extends string> extends Omit<Page, 'body'> {
  fields: Record<Name, Field>;
  shown?: ByField<Name>;
  button: Html;
  /** What follows the form. */
  after?: Html;
  submit(values: Record<Name, string>): Promise<Outcome<Name>>;
}

interface Attempt<Name extends string> {
  typed?: ByField<Name>;
  errors?: ByField<Name>;
  /** A refusal that is about no one field. */
  alert?: string;
}

const postedSchema = z.record(z.string(), z.string().catch('')).catch({});

function pageOf<Name extends string>(form: Form<Name>, { typed = form.shown, errors, alert }: Attempt<Name>): Page {
  const names = Object.keys(form.fields) as Name[];
  const firstWrong = names.find((name) => errors?.[name]);
  const fields = names.map((name) =>
    renderField(name, form.fields[name], { typed: typed?.[name], error: errors?.[name], focused: name === firstWrong }),
  );
  // With no action, the form posts to the page's own address, query included.
  const body = html`<form class="card" method="post" novalidate>
      ${alert && html`<p class="alert" role="alert">${alert}</p>`} ${fields} ${form.button}
    </form>
    ${form.after}`;
  return { title: form.title, lead: form.lead, body };
}

function checkAndSubmit<Name extends string>(
  form: Form<Name>,
  typed: ByField<Name>,
): Outcome<Name> | Promise<Outcome<Name>> {
  const values = {} as Record<Name, string>;
  const errors: ByField<Name> = {};
  for (const name of Object.keys(form.fields) as Name[]) {
    const checked = form.fields[name].rule.safeParse(typed[name] ?? '');
    if (checked.success) values[name] = checked.data;
    else errors[name] = checked.error.issues[0]?.message;
  }
  return Object.keys(errors).length > 0 ? { errors } : form.submit(values);
}

/** Serves a form and its post. Whatever goes wrong with a post, the form comes back with what was typed. */
export function serveForm<Name extends string>(
  { pages, context }: PageTools,
  path: string,
  formFor: (request: FastifyRequest) => Form<Name> | Promise<Form<Name>>,
): void {
  const send = (reply: FastifyReply, page: Page): FastifyReply => sendPage(reply, context.profile, page);
  pages.get(path, async (request, reply) => send(reply, pageOf(await formFor(request), {})));
  pages.post(path, async (request, reply) => {
    const form = await formFor(request);
    const typed = postedSchema.parse(request.body) as ByField<Name>;
    try {
      const outcome = await checkAndSubmit(form, typed);
      if ('redirect' in outcome) return reply.redirect(outcome.redirect, 303);
      if ('page' in outcome) return send(reply, outcome.page);
      return send(reply.code(400), pageOf(form, { typed, errors: outcome.errors }));
    } catch (error) {
      const { statusCode, headers, message } = problemOf(error as FastifyError, request);
      return send(reply.code(statusCode).headers(headers), pageOf(form, { typed, alert: message }));
    }
  });
}
