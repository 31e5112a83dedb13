import { Refusal } from '#shared/http/refusal';
import type { Text } from '#shared/language/language';
import { isExhaustion } from '../../utils/errors.ts';

/** A refusal of what the user gave, as against one that says that we cannot work just now. */
export const isUsersFault = (error: unknown): error is Refusal => error instanceof Refusal && error.status < 500;

/** Whether a parser failed over the bytes, and not because our disk or memory did. */
export const isBadBytes = (error: unknown): boolean =>
  !(error instanceof Refusal || isExhaustion(error) || (error instanceof Error && 'syscall' in error));

export const textOf = (refusal: Refusal): Text => ({
  en: refusal.reply('en').message,
  ru: refusal.reply('ru').message,
});
