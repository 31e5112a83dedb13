/** A short, safe file name for a key of any length: its 64-bit FNV-1a hash. */
export function fileNameFor(key: string): string {
  let hash = 0xcbf29ce484222325n;
  for (const byte of new TextEncoder().encode(key)) hash = BigInt.asUintN(64, (hash ^ BigInt(byte)) * 0x100000001b3n);
  return `${hash.toString(36)}.json`;
}
