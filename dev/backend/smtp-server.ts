import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

import { listenOnFreePort } from './network';

export interface FakeSmtpServer {
  url: string;
  /** Returns the newest sign-in code sent to `email`. */
  getLatestCode(email: string): string;
  close(): void;
}

/** Accepts all mail, delivers none, and reports the sign-in code in each subject. */
export async function startSmtpServer(
  onCode?: (email: string, code: string) => void,
): Promise<FakeSmtpServer> {
  const codesByEmail = new Map<string, string>();
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, { envelope }, acknowledge) {
      const code = /^Subject:.*\b(\d{6})\b/m.exec(await text(stream))?.[1];
      if (code === undefined) return acknowledge(new Error('the subject holds no six-digit code'));
      for (const { address } of envelope.rcptTo) {
        codesByEmail.set(address, code);
        onCode?.(address, code);
      }
      acknowledge();
    },
  });
  smtpServer.on('error', (error) => console.warn(`Fake SMTP server: ${error.message}`));
  const port = await listenOnFreePort(smtpServer.server);

  return {
    url: `smtp://127.0.0.1:${port}`,
    getLatestCode(email) {
      const code = codesByEmail.get(email);
      if (code === undefined) throw new Error(`no code was sent to ${email}`);
      return code;
    },
    close: () => smtpServer.close(),
  };
}
