import type { Readable } from 'node:stream';
import type { Endpoint, Endpoints, JsonReply, Received } from '#shared/http/endpoint';
import type { Visitor } from '../../../services/accounts/devices.ts';
import type { SignedIn } from '../../../services/accounts/sign-ins.ts';
import type { ReceivedFile } from '../../../services/files/documents.ts';
import type { Download } from '../../../shared/download.ts';
import type { Work } from '../../../shared/work.ts';

/** What a handler is given, beside its parsed `params`, `query` and `body`. */
export type Call<E extends Endpoint> = Received<E> & {
  actor: E['access'] extends 'anyone' ? SignedIn | null : SignedIn;
  token: string;
  visitor: Visitor;
  file: E extends { upload: object } ? ReceivedFile : undefined;
  /** Runs a use case in one transaction. On a `creates` endpoint it runs once per `Idempotency-Key`. */
  transact: <Result>(use: (work: Work) => Promise<Result>) => Promise<Result>;
};

/** A `Buffer` in place of a JSON reply is JSON already written, for paths too hot to pass through the schema. */
type Reply<E extends Endpoint> = E['response'] extends 'nothing'
  ? unknown
  : E['response'] extends 'file'
    ? Download
    : E['response'] extends 'events'
      ? Readable
      : JsonReply<E> | Buffer;

export type Handlers<Table extends Endpoints> = {
  [Name in keyof Table]: (call: Call<Table[Name]>) => Reply<Table[Name]> | Promise<Reply<Table[Name]>>;
};
