// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- The package has no types, and three programs compile this file.
/// <reference path="./punycode.d.ts" />
import punycode from 'punycode.js';
import * as z from 'zod';

/** A domain under a zone in a national script, such as `почта.рф`. */
const NATIONAL = String.raw`(?:[\p{L}\p{N}][\p{L}\p{N}\-]*\.)+[^\P{L}a-zA-Z]{2,}`;

export const NATIONAL_DOMAIN = new RegExp(`^${NATIONAL}$`, 'u');

/** zod's rule for an address, which may also be in a national domain. */
export const EMAIL_PATTERN = new RegExp(
  String.raw`${z.regexes.email.source}|^(?:[\w'+\-]+\.)*[\w'+\-]*[\w+\-]@${NATIONAL}$`,
  'u',
);

/** Some programs spell `почта.рф` as `xn--80a1acny.xn--p1ai`. Both are one mailbox. */
export function asPeopleWrite(address: string): string {
  if (!/\.xn--[^.@]+$/.test(address)) return address.normalize();
  try {
    return punycode.toUnicode(address);
  } catch {
    // It is no Punycode, so the pattern refuses it.
    return address;
  }
}
