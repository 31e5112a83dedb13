/** The code of a system or database error. */
export function codeOf(error: unknown): string | undefined {
  const code = (error as { code?: unknown } | null | undefined)?.code;
  return typeof code === 'string' ? code : undefined;
}

/** A refused connection to a name with several addresses has a code and no message. */
export function messageOf(error: unknown): string {
  return (error instanceof Error && (error.message || codeOf(error))) || String(error);
}

const EXHAUSTED = /^(EMFILE|ENFILE|ENOMEM|ENOBUFS|ENETDOWN|ERR_MEMORY_ALLOCATION_FAILED)$/;
/** Native decoders and V8 give these no code. */
const NO_MEMORY = /out of memory|insufficient memory|allocation failed|(cannot|could not|unable to) allocate|\(OOM\)/i;

/** This machine has run out of something, whatever it was doing. */
export const isExhaustion = (error: unknown): boolean =>
  EXHAUSTED.test(codeOf(error) ?? '') || NO_MEMORY.test(messageOf(error));
