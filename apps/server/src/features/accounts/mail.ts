import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../feature.ts';
import { CODE_MINUTES } from './email-proofs.ts';

export const RESET_PAGE_PATH = '/auth/reset-password';
export const RESET_LINK_MINUTES = 60;

/** No mail holds the account's name: anyone can put any text there, beside any address. */
export interface Mailer {
  /** Resolves to whether the mail server took it. */
  sendCode(email: string, code: string): Promise<boolean>;
  /** These two leave in the background, so that neither the page nor its timing tells who has an account. */
  sendResetLink(email: string, token: string): void;
  sendResetRefusal(email: string): void;
}

export function createMailer(app: FastifyInstance, { settings, profile }: ServerContext): Mailer {
  const { SMTP_URL: url, MAIL_FROM, PUBLIC_URL, PORT } = settings;
  const { brandName, ownerWebsite } = profile;
  const sending = new Map<string, Promise<boolean>>();
  app.addHook('onClose', async () => {
    await Promise.all(sending.values());
  });

  async function deliver(address: string, subject: string, text: string): Promise<boolean> {
    try {
      // With no address, nodemailer would try a mail server on this machine.
      if (!url) throw new Error('SMTP_URL is not set.');
      const { createTransport } = await import('nodemailer');
      const smtp = createTransport({ url, connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 30_000 });
      await smtp.sendMail({ from: MAIL_FROM, to: { name: '', address }, subject, text });
      return true;
    } catch (err) {
      app.log.error({ err }, 'an email was not sent; check SMTP_URL and MAIL_FROM');
      return false;
    }
  }

  /** The same mail, asked for again while it is leaving, goes once: that is a double tap. */
  function send(address: string, subject: string, paragraphs: string[]): Promise<boolean> {
    const text = paragraphs.join('\n\n');
    const key = `${address} ${text}`;
    const delivery = sending.get(key) ?? deliver(address, subject, text).finally(() => sending.delete(key));
    sending.set(key, delivery);
    return delivery;
  }

  return {
    sendCode: (email, code) =>
      send(email, `Your ${brandName} code`, [
        `Your code is ${code}`,
        `Type it into the ${brandName} page that asked for it, within ${CODE_MINUTES} minutes. Give it to no one.`,
        'If you did not ask for it, someone probably mistyped their own address. You can ignore this email.',
      ]),
    sendResetLink(email, token) {
      // Never the request's Host header, which would let a stranger aim the link at a server of their own.
      const origin = PUBLIC_URL ?? `http://localhost:${(app.server.address() as AddressInfo | null)?.port ?? PORT}`;
      const link = `${origin}${RESET_PAGE_PATH}?token=${token}`;
      // A real server never prints it, as logs are widely read.
      if (profile.sample && !url) return console.log(`Sample mode sends no email. The password reset link is ${link}`);
      void send(email, `Reset your ${brandName} password`, [
        `Open this link to choose a new password for your ${brandName} account:`,
        link,
        `It works once, for ${RESET_LINK_MINUTES} minutes. If you did not ask for it, ignore this email.`,
      ]);
    },
    sendResetRefusal: (email) =>
      void send(email, `About your ${brandName} password`, [
        `This address was never confirmed for its ${brandName} account, so we can't send a link to reset the password.`,
        'If you are still signed in on a phone, update the app, choose "Confirm email" in the Garage, and then ask ' +
          `for a link again. Otherwise contact us through ${ownerWebsite} to show that the account is yours.`,
        'If you never made an account, someone mistyped their own address. You can ignore this email, and you can ' +
          'still create your own account with this address.',
      ]),
  };
}
