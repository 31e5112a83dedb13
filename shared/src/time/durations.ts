export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** The ISO time that lies `milliseconds` after `moment`, or before it when negative. */
export function shifted(moment: Date | string, milliseconds: number): string {
  return new Date(new Date(moment).getTime() + milliseconds).toISOString();
}
