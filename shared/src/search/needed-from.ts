import { moscowDay } from '../time/moscow.ts';

/** The day by which a search needs premises to be free. One that has passed, as in an old link, means today. */
export function neededFrom(day: string, now: Date | string): string {
  const today = moscowDay(now);
  return day < today ? today : day;
}
