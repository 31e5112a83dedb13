import { afterEach, expect, it, vi } from 'vitest';
import { timeSlots } from './time-slots';

const NOW = new Date('2030-03-04T14:55:00+03:00');

afterEach(() => vi.unstubAllEnvs());

function hoursOn(date: string, zone: string) {
  vi.stubEnv('TZ', zone);
  return timeSlots('signing', NOW).flatMap((slot) => (slot.date === date ? Number.parseInt(slot.time) : []));
}

it('offers signings from a day ahead, within Moscow’s hours', () => {
  expect(hoursOn('2030-03-04', 'Europe/Moscow')).toEqual([]);
  expect(hoursOn('2030-03-05', 'Europe/Moscow')).toEqual([16, 17, 18, 19, 20]);
  expect(hoursOn('2030-03-06', 'Europe/Moscow')).toEqual([9, 10, 11, 12, 13, 14, 15, 16, 17, 18, 19, 20]);
});

it('shows them on the viewer’s clock', () => {
  expect(hoursOn('2030-03-07', 'Asia/Vladivostok')).toEqual([0, 1, 2, 3, 16, 17, 18, 19, 20, 21, 22, 23]);
});
