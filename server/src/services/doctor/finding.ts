/** What a checkup saw. One that finds a fault throws. */
export interface Finding {
  seen: string;
  warnings?: string[];
}

export function warningsIf(conditions: Record<string, unknown>): string[] {
  return Object.keys(conditions).filter((warning) => conditions[warning]);
}
