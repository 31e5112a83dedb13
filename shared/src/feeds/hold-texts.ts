import { describeSweepingChange } from '../imports/second-look.ts';
import type { Text } from '../language/language.ts';
import { formatNumber } from '../language/numbers.ts';
import type { FeedHold } from './feed.ts';

export function describeWithdrawal({ count, of }: { count: number; of: number }): Text {
  return {
    en: `${formatNumber(count, 'en')} of ${formatNumber(of, 'en')} listings would be archived`,
    ru: `В архив уйдёт объявлений: ${formatNumber(count, 'ru')} из ${formatNumber(of, 'ru')}`,
  };
}

export function describeHold({ withdrawal, changes }: FeedHold): Text {
  const parts = [...(withdrawal ? [describeWithdrawal(withdrawal)] : []), ...changes.map(describeSweepingChange)];
  return { en: parts.map(({ en }) => en).join('. '), ru: parts.map(({ ru }) => ru).join('. ') };
}
