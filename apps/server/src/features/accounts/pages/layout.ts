import { hash } from 'node:crypto';
import { PHONE_SIGN_IN_REDIRECT, type MakerProfile, html, type Html } from '@companion/domain';
import type { FastifyReply } from 'fastify';
import { HttpProblem } from '../../../http/problem.ts';
import { STYLE } from './style.ts';

export interface Page {
  title: string;
  lead: string | Html;
  body?: Html;
}

/** A refusal with a page of its own. */
export class DeadEnd extends HttpProblem {
  readonly page: Page;

  constructor(statusCode: number, page: Page) {
    super(statusCode, page.title);
    this.page = page;
  }
}

export const WEB_APP_LINK = html`<a class="outlined" href="/">Open the app in this browser</a>`;

const POLICY = [
  "default-src 'none'",
  `style-src 'sha256-${hash('sha256', STYLE, 'base64')}'`,
  "font-src 'self'",
  "img-src 'self'",
  // This also governs the redirect that follows a post.
  `form-action 'self' ${new URL(PHONE_SIGN_IN_REDIRECT).protocol}`,
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');

const STYLE_ELEMENT: Html = { markup: `<style>${STYLE}</style>` };

// Lucide's car-front (ISC).
const MARK = html`<svg
  viewBox="0 0 24 24"
  fill="none"
  stroke="#fff"
  stroke-width="2"
  stroke-linecap="round"
  stroke-linejoin="round"
  aria-hidden="true"
>
  <path d="m21 8-2 2-1.5-3.7A2 2 0 0 0 15.646 5H8.4a2 2 0 0 0-1.903 1.257L5 10 3 8M7 14h.01M17 14h.01M5 18v2M19 18v2" />
  <rect width="18" height="8" x="3" y="10" rx="2" />
</svg>`;

export function sendPage(reply: FastifyReply, profile: MakerProfile, { title, lead, body }: Page): FastifyReply {
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · ${profile.brandName}</title>
        ${STYLE_ELEMENT}
      </head>
      <body>
        <main>
          <header>
            <div class="brand">
              ${MARK}<span>${profile.brandName}</span>${profile.sample && html`<small>Sample</small>`}
            </div>
            <h1>${title}</h1>
            <p>${lead}</p>
          </header>
          ${body}
        </main>
      </body>
    </html>`;
  return reply.type('text/html; charset=utf-8').header('content-security-policy', POLICY).send(page.markup);
}
