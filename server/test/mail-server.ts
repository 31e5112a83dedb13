import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

type Step = 'sender' | 'recipient' | 'data';
/** Each step may wait, or give a refusal such as `550 5.1.1 No such user`. */
type Script = Partial<Record<Step, (address: string) => string | void | Promise<string | void>>>;

/** A real SMTP server on loopback that can be stopped and started again on its port. */
export async function mailServer() {
  const mails: ParsedMail[] = [];
  let server: SMTPServer | undefined;
  let port = 0;
  const script: Script = {};
  const tries = { sender: 0, recipient: 0, data: 0 };

  async function answer(step: Step, to: string, done: (error?: Error) => void, accept = () => {}) {
    tries[step]++;
    const reply = await script[step]?.(to);
    if (!reply) accept();
    done(reply ? Object.assign(new Error(reply.slice(4)), { responseCode: Number(reply.slice(0, 3)) }) : undefined);
  }

  async function start() {
    server = new SMTPServer({
      authOptional: true,
      disabledCommands: ['STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 100,
      onMailFrom: ({ address }, _session, done) => void answer('sender', address, done),
      onRcptTo: ({ address }, _session, done) => void answer('recipient', address, done),
      onData(stream, { envelope }, done) {
        simpleParser(stream).then(
          (mail) => answer('data', envelope.rcptTo[0].address, done, () => mails.push(mail)),
          done,
        );
      },
    });
    await once(server.listen(port, '127.0.0.1'), 'listening');
    port = (server.server.address() as AddressInfo).port;
  }

  async function stop() {
    const running = server;
    server = undefined;
    if (running) await new Promise<void>((resolve) => running.close(resolve));
  }

  await start();
  onTestFinished(stop);
  return {
    start,
    stop,
    script,
    tries,
    mails,
    settings: { SMTP_URL: `smtp://127.0.0.1:${port}`, MAIL_FROM: 'Kvadrat <mail@example.com>' },
    mailsTo: (email: string) => mails.filter(({ to }) => [to].flat().some((each) => each?.text === email)),
  };
}
