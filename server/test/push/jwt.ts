import { verify, type KeyObject } from 'node:crypto';

/** The header's and the payload's fields together, if this key signed the token and it is not from the future. */
export function readJwt(token: string, key: KeyObject): Record<string, string | number> | undefined {
  const [header, payload, signature = ''] = token.split('.');
  const signed = Buffer.from(`${header}.${payload}`);
  if (!verify('sha256', signed, { key, dsaEncoding: 'ieee-p1363' }, Buffer.from(signature, 'base64url'))) return;
  const read = (part: string) => JSON.parse(Buffer.from(part, 'base64url').toString());
  const fields = { ...read(header), ...read(payload) };
  return fields.iat > Date.now() / 1000 ? undefined : fields;
}
