import { createTransport } from 'nodemailer';
import { SECOND } from '#shared/time/durations';
import type { Settings } from '../../shared/settings.ts';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
  headers?: Record<string, string>;
  calendar?: string;
  /** What the terminal shows in place of the mail when no mail server is set. */
  terminalLine?: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
  close(): void;
}

export interface WithMailer {
  mailer: Mailer;
}

/** Below the app's 15 seconds, so that someone waiting for a code is told why it did not come. */
const TIMEOUT = 10 * SECOND;
export const SMTP_TIMEOUTS = { connectionTimeout: TIMEOUT, greetingTimeout: TIMEOUT, socketTimeout: TIMEOUT };

/** Without these parameters, mail clients garble Cyrillic or offer no "Add to calendar". The method is the file's own. */
const CALENDAR_TYPE = 'text/calendar; charset=utf-8; method=PUBLISH';

export function openMailer(settings: Settings, print: (line: string) => void): Mailer {
  if (!settings.SMTP_URL) {
    return {
      send({ to, subject, terminalLine }) {
        if (terminalLine) print(terminalLine);
        else if (!settings.isDemo) print(`mail for ${to}: ${JSON.stringify(subject)}`);
        return Promise.resolve();
      },
      close: () => undefined,
    };
  }

  // No pool: each mail has its own connection, so a sign-in code never waits behind alerts.
  const transport = createTransport({ url: settings.SMTP_URL, ...SMTP_TIMEOUTS }, { from: settings.MAIL_FROM });
  return {
    async send({ to, subject, text, html, headers, calendar }) {
      const attachments = calendar ? [{ filename: 'kvadrat.ics', content: calendar, contentType: CALENDAR_TYPE }] : [];
      await transport.sendMail({ to, subject, text, html, headers, attachments });
    },
    close: () => transport.close(),
  };
}
