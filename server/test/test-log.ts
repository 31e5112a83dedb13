import { openLog } from '../src/shared/log.ts';

/** A server's log, which prints every error but those that a test has said it will provoke. */
export function testLog(level = 'error') {
  const expected: string[] = [];
  const write = (line: string) => {
    if (!expected.some((text) => line.includes(text))) process.stderr.write(line);
  };
  return {
    log: openLog(level, { write }),
    /** From now on, a line that holds one of these texts is not printed. */
    expectErrors: (...texts: string[]) => void expected.push(...texts),
  };
}
