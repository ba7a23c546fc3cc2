import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll, expect } from 'vitest';

export const SMTP_PASSWORD = 'mail-password';

/** A real SMTP server on loopback. Call it before `useServer`, and give that `environment`. */
export function useMailServer() {
  const inbox: { to: string; mail: ParsedMail }[] = [];
  const state = { refuseNext: 0 };
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    onAuth: ({ password }, _, done) =>
      password === SMTP_PASSWORD ? done(null, { user: 'shop' }) : done(new Error('No')),
    onRcptTo: (_, __, done) =>
      done(state.refuseNext-- > 0 ? Object.assign(new Error('Try later'), { responseCode: 451 }) : undefined),
    onData(stream, { envelope }, done) {
      simpleParser(stream).then((mail) => {
        inbox.push(...envelope.rcptTo.map(({ address }) => ({ to: address, mail })));
        done();
      }, done);
    },
  });
  beforeAll(() => new Promise<void>((resolve) => smtp.listen(0, '127.0.0.1', resolve)));
  afterAll(() => new Promise<void>((resolve) => smtp.close(resolve)));

  const mailTo = (address: string) => inbox.filter(({ to }) => to === address).map(({ mail }) => mail);
  return {
    state,
    mailTo,
    environment: () => ({
      SMTP_URL: `smtp://shop:${SMTP_PASSWORD}@127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    }),
    /** The code after the # of the link in the first mail to this address. */
    async codeSentTo(address: string) {
      await expect.poll(() => mailTo(address).length).toBeGreaterThan(0);
      return /#(\S+)/.exec(mailTo(address)[0]?.text ?? '')?.[1];
    },
  };
}
