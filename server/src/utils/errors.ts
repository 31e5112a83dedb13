/** The code of a system or database error. */
export function codeOf(error: unknown): string | undefined {
  const code = (error as { code?: unknown } | null | undefined)?.code;
  return typeof code === 'string' ? code : undefined;
}

/** A refused connection to a name with several addresses has a code and no message. */
export function messageOf(error: unknown): string {
  return (error instanceof Error && (error.message || codeOf(error))) || String(error);
}
