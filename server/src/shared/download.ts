import type { Readable } from 'node:stream';

/** The reply of an endpoint whose response is a `file`. */
export interface Download {
  body: Buffer | Readable;
  type: string;
  /** The body is stored compressed, and is unpacked only for a client that cannot do that. */
  isGzipped?: boolean;
  /** With a name the browser saves the file and never shows it. */
  name?: string;
  /** Lets shared caches keep the file for a few minutes. Without it the reply is private. */
  publicEtag?: string;
}
