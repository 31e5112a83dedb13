const SIGNATURES: [name: string, start: RegExp][] = [
  ['AVIF', /^.{4}ftypavi[fs]/s],
  ['HEIC', /^.{4}ftyp(hei|hev|mif1|msf1)/s],
  ['TIFF', /^(II\*|MM.\*)/s],
  ['PDF', /^%PDF/],
];

/** What to call a file's format: by its first bytes, since a HEIC often travels as `.jpg`, or else by its name. */
export async function fileFormat(file: File): Promise<string | undefined> {
  const start = String.fromCharCode(...new Uint8Array(await file.slice(0, 12).arrayBuffer()));
  return (
    SIGNATURES.find(([, signature]) => signature.test(start))?.[0] ?? /\.(\w{2,5})$/.exec(file.name)?.[1]?.toUpperCase()
  );
}
