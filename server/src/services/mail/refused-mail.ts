import type { NodemailerError } from 'nodemailer/lib/errors';

/** RFC 3463's codes for a recipient's mailbox or domain. 5.1.0, 5.1.7 and 5.1.8 are given for senders. */
const BAD_RECIPIENT = /^5\.(1\.([12346]|10)|2\.[12])$/;
/** Some servers give no such code, or a vague one: Yandex answers `550 5.7.1 No such user!`. */
const SAYS_UNKNOWN =
  /no such (user|mailbox)|user (unknown|not found)|unknown user|invalid mailbox|unrouteable address/i;
/** The mail system, its routes and quotas, or our login to it. 5.3.4 is a message that is too big. */
const NOT_THE_MESSAGE = /^5\.(3\.(?!4$)|[45]\.|7\.[89]$)/;

/**
 * What the mail server refused for good, if anything. Any other failure is of our settings or of the server, whatever
 * its reply code, and the mail must still be there when that is mended.
 */
export function finalRefusalOf(error: unknown): 'address' | 'message' | undefined {
  const { command, response = '' } = error as NodemailerError;
  if (!response.startsWith('5') || (command !== 'RCPT TO' && command !== 'DATA')) return undefined;

  const status = /^\d{3}[ -](5\.\d+\.\d+)/.exec(response)?.[1] ?? '';
  const isAboutSender = /\bsender\b/i.test(response);
  if (!isAboutSender && (BAD_RECIPIENT.test(status) || SAYS_UNKNOWN.test(response))) return 'address';
  return command === 'DATA' && !isAboutSender && !NOT_THE_MESSAGE.test(status) ? 'message' : undefined;
}
