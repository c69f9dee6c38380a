import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

export interface TestMailbox {
  /** The settings that send a server's mail here. */
  environment: Record<'SMTP_URL' | 'MAIL_FROM' | 'PUBLIC_URL', string>;
  mails: { to: string[]; content: string }[];
  /** While true, every recipient is refused. */
  refusing: boolean;
  /** The code in the newest mail to this address. */
  codeFor(email: string): string;
  close(): Promise<void>;
}

/** A real SMTP server on a free port of this machine. */
export async function openMailbox(): Promise<TestMailbox> {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onRcptTo: ({ address }, _session, done) => done(mailbox.refusing ? new Error(`No mailbox for ${address}`) : null),
    onData: (stream, { envelope }, done) =>
      void text(stream).then((quoted) => {
        const content = quoted.replaceAll('=\r\n', '').replaceAll('=3D', '=');
        mailbox.mails.push({ to: envelope.rcptTo.map(({ address }) => address), content });
        done();
      }, done),
  });
  // A server that a test kills drops its connection.
  smtp.on('error', () => undefined);
  await new Promise<void>((listening) => smtp.listen(0, '127.0.0.1', listening));
  const mailbox: TestMailbox = {
    environment: {
      SMTP_URL: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
      MAIL_FROM: 'Example Motors <help@owners.example>',
      PUBLIC_URL: 'https://owners.example',
    },
    mails: [],
    refusing: false,
    codeFor(email) {
      const mail = mailbox.mails.findLast(({ to }) => to.includes(email.trim().toLowerCase()));
      const code = mail && /Your code is (\d+)/.exec(mail.content)?.[1];
      if (!code) throw new Error(`No code was mailed to ${email}.`);
      return code;
    },
    close: () => new Promise((closed) => smtp.close(closed)),
  };
  return mailbox;
}
