import { once } from 'node:events';
import { Readable } from 'node:stream';
import { promisify } from 'node:util';
import addressparser from 'nodemailer/lib/addressparser';
import { parseConnectionUrl } from 'nodemailer/lib/shared';
import SMTPConnection from 'nodemailer/lib/smtp-connection';
import { SMTP_TIMEOUTS } from './mailer.ts';
import { finalRefusalOf } from './refused-mail.ts';

/** Nobody's address, in a domain that is not the server's own, so that it has to agree to relay. */
const OUTSIDER = 'postmaster@example.com';

/** Goes as far with a mail as the server's leave to send its text, and hangs up. Throws what the server refuses. */
export async function trySender(url: string, sender: string): Promise<void> {
  const { auth, ...options } = parseConnectionUrl(url);
  const connection = new SMTPConnection({ ...options, ...SMTP_TIMEOUTS });
  const asked = Promise.withResolvers<null>();

  async function converse(): Promise<void> {
    await promisify(connection.connect.bind(connection))();
    if (auth && connection.allowsAuth) await promisify(connection.login.bind(connection))(auth);
    const envelope = { from: addressparser(sender, { flatten: true })[0]?.address, to: OUTSIDER };
    await promisify(connection.send.bind(connection))(envelope, new Readable({ read: () => asked.resolve(null) }));
  }

  const broken = once(connection, 'error').then(([error]) => Promise.reject(error as Error));
  try {
    await Promise.race([converse(), asked.promise, broken]);
  } catch (error) {
    if (finalRefusalOf(error) !== 'address') throw error;
  } finally {
    connection.close();
  }
}
