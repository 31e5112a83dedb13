import type { FieldRemarks } from './listing.ts';

/** A template puts its sentence both in the remark and on a field. Where both are shown, it is read once. */
export function withoutFieldRemarks(remark: string | null | undefined, fieldRemarks: FieldRemarks): string {
  const onFields = Object.values(fieldRemarks);
  return (remark ?? '')
    .split('\n')
    .filter((line) => !onFields.includes(line.trim()))
    .join('\n')
    .trim();
}
