import { MINUTE, shifted } from './durations.ts';

/** How far the zone's clock is ahead of UTC at this moment, in milliseconds. */
export function zoneOffset(moment: Date | string, timeZone: string): number {
  const name = new Date(moment).toLocaleString('en', { timeZone, timeZoneName: 'longOffset' });
  const [, sign, hours = 0, minutes = 0] = /GMT([+-])(\d\d):(\d\d)/.exec(name) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes)) * MINUTE;
}

export interface Clock {
  /** As date and time fields hold them. */
  date: string;
  time: string;
  /** Monday is 1. */
  weekday: number;
}

/** What a clock that is `offset` ahead of UTC shows at this moment. */
export function clockAt(moment: Date | string, offset: number): Clock {
  const local = shifted(moment, offset);
  return { date: local.slice(0, 10), time: local.slice(11, 16), weekday: new Date(local).getUTCDay() || 7 };
}
