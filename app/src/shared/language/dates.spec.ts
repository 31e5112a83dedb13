import { expect, it } from 'vitest';
import { formatAgo, formatDate } from './dates';

it('writes a time in the zone asked for, and a calendar day as itself', () => {
  expect(formatDate('2020-01-14T21:30:00Z', 'ru', 'dayYear', 'Europe/Moscow')).toBe('15 января 2020');
  expect(formatDate('2020-01-14T21:30:00Z', 'en', 'time', 'Asia/Vladivostok')).toBe('07:30');
  expect(formatDate('2031-03-01', 'en', 'dayYear', 'America/Los_Angeles')).toBe('1 March 2031');
});

it('says how long ago, with Russian plurals', () => {
  const ago = (time: string) => formatAgo(`2020-01-${time}Z`, 'ru', Date.parse('2020-01-20T12:00:00Z'));
  expect(['20T11:59:30', '20T11:39:00', '20T09:00:00', '15T12:00:00', '05T12:00:00'].map(ago)).toEqual([
    'только что',
    '21 минуту назад',
    '3 часа назад',
    '5 дней назад',
    '5 янв. 2020',
  ]);
});
