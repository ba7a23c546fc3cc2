import type { FileContent } from '@retail-merchant/core';
import type { Transporter } from 'nodemailer';
import type { Settings } from './settings';

const TIMEOUT_MS = 15_000;

export interface Mailer {
  /** Plain text only, so that nothing a user typed can become markup. Call it from a job. */
  send(mail: { to: string; subject: string; text: string; attachment?: FileContent | undefined }): Promise<void>;
}

/** Null where the server has no SMTP. */
export function createMailer({ SMTP_URL, MAIL_FROM }: Settings): Mailer | null {
  if (!SMTP_URL) return null;
  let transport: Transporter | undefined;
  return {
    async send({ attachment, ...mail }) {
      const { createTransport } = await import('nodemailer');
      const timeouts = { connectionTimeout: TIMEOUT_MS, greetingTimeout: TIMEOUT_MS, socketTimeout: TIMEOUT_MS };
      transport ??= createTransport({ url: SMTP_URL, ...timeouts });
      await transport.sendMail({
        ...mail,
        from: MAIL_FROM,
        attachments: attachment && [{ filename: attachment.name, content: Buffer.from(attachment.bytes) }],
      });
    },
  };
}
