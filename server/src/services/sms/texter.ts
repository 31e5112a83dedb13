import type { Settings } from '../../shared/settings.ts';
import { sendBySmsRu, type Sms } from './sms-ru.ts';

export interface Texter {
  /** `terminalLine` is what the terminal shows in place of the message when no gateway is set. */
  send(sms: Sms & { terminalLine?: string }): Promise<void>;
}

export interface WithTexter {
  texter: Texter;
}

/** One SMS holds this many characters once any of them is Cyrillic. A longer text is paid for twice. */
export const SEGMENT = 70;

export function openTexter(settings: Settings, print: (line: string) => void): Texter {
  if (settings.SMSRU_API_ID) return { send: (sms) => sendBySmsRu(settings, sms) };
  return {
    send({ to, text, terminalLine }) {
      print(terminalLine ?? `SMS for ${to}: ${JSON.stringify(text)}`);
      return Promise.resolve();
    },
  };
}
