import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailbox {
  /** For `SMTP_URL`. */
  url: string;
  /** Newest first. */
  mail: Mail[];
  /** The newest sign-in code sent to an address. */
  codeFor: (email: string) => string;
  close: () => Promise<void>;
}

/** A real SMTP server on loopback that keeps what it is sent. */
export async function openMailbox(): Promise<Mailbox> {
  const mail: Mail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, accept) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of envelope.rcptTo) mail.unshift({ to: address, subject, text });
        accept();
      }, accept);
    },
  });
  const server = smtp.listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `smtp://127.0.0.1:${(server.address() as AddressInfo).port}`,
    mail,
    codeFor(email) {
      const code = mail.find(({ to }) => to === email)?.text.match(/\d{6}/)?.[0];
      if (!code) throw new Error(`No code was mailed to ${email}`);
      return code;
    },
    close: () => new Promise((resolve) => smtp.close(() => resolve())),
  };
}
