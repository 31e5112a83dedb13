import { isUtf8 } from 'node:buffer';
import { getFileNameLowLevel, type Entry, type ZipFile } from 'yauzl';
import { Refusal } from '#shared/http/refusal';

const MAX_ENTRIES = 50_000;

/** Names are read here, and nothing is ever written under them. The library holds each entry to its stated size. */
export const ZIP_OPTIONS = { lazyEntries: true, autoClose: false, decodeStrings: false, validateEntrySizes: true };

/** Russian Windows writes names in its old console encoding, and macOS in UTF-8 without saying so. */
export function pathOfEntry({ fileNameRaw, extraFields }: Entry): string {
  const name = new TextDecoder(isUtf8(fileNameRaw) ? 'utf-8' : 'ibm866').decode(fileNameRaw);
  const UTF8_FLAG = 0x800;
  return getFileNameLowLevel(UTF8_FLAG, Buffer.from(name), extraFields, false).normalize();
}

/** The archive's entries, once their stated sizes are known to add up to no more than `maxBytes`. */
export async function boundedEntries(zip: ZipFile, maxBytes: number): Promise<Entry[]> {
  if (zip.entryCount > MAX_ENTRIES) throw new Refusal('import_expands_too_much');
  const entries: Entry[] = [];
  let bytes = 0;
  for await (const entry of zip.eachEntry()) {
    bytes += entry.uncompressedSize;
    if (bytes > maxBytes) throw new Refusal('import_expands_too_much');
    entries.push(entry);
  }
  return entries;
}
