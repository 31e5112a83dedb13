/** A long sign-in code, spaced as its mail shows it. */
export function inFours(digits: string): string {
  return digits.replace(/\d{4}(?!$)/g, '$& ');
}
