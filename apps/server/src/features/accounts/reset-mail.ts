import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../feature.ts';

export const RESET_PAGE_PATH = '/auth/reset-password';
export const RESET_LINK_MINUTES = 60;

export type SendResetLink = (email: string, token: string) => void;

/** A sample server with no mail server prints the link. A real one never does, as logs are widely read. */
export function canSendResetLinks({ settings, profile }: ServerContext): boolean {
  return Boolean(settings.SMTP_URL) || profile.sample;
}

/** Mail leaves in the background, so that neither the page nor its timing tells who has an account. */
export function createResetMailer(app: FastifyInstance, { settings, profile }: ServerContext): SendResetLink {
  const { SMTP_URL, MAIL_FROM, PUBLIC_URL, PORT } = settings;
  const sending = new Set<Promise<void>>();
  app.addHook('onClose', async () => {
    await Promise.all(sending);
  });

  async function deliver(url: string, address: string, link: string): Promise<void> {
    const { createTransport } = await import('nodemailer');
    await createTransport({ url, connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 30_000 }).sendMail({
      from: MAIL_FROM,
      to: { name: '', address },
      subject: `Reset your ${profile.brandName} password`,
      // The account's name is left out: anyone can put any text there, beside any address.
      text: [
        `Open this link to choose a new password for your ${profile.brandName} account:`,
        link,
        `It works once, for ${RESET_LINK_MINUTES} minutes. If you did not ask for it, ignore this email.`,
      ].join('\n\n'),
    });
  }

  return (email, token) => {
    // Never the request's Host header, which would let a stranger aim the link at a server of their own.
    const origin = PUBLIC_URL ?? `http://localhost:${(app.server.address() as AddressInfo | null)?.port ?? PORT}`;
    const link = `${origin}${RESET_PAGE_PATH}?token=${token}`;
    if (!SMTP_URL) return console.log(`Sample mode sends no email. The password reset link is ${link}`);
    const delivery = deliver(SMTP_URL, email, link)
      .catch((err: unknown) => app.log.error({ err }, 'a reset email was not sent; check SMTP_URL and MAIL_FROM'))
      .finally(() => sending.delete(delivery));
    sending.add(delivery);
  };
}
