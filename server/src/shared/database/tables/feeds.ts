import type { Generated } from 'kysely';
import type { FeedCounts, FeedHold } from '#shared/feeds/feed';
import type { Answer } from '#shared/imports/import';
import type { Text } from '#shared/language/language';
import type { Json, OptionalJson, Time } from '../columns.ts';

/** What a host's reply is known by. */
export interface ReplyMarks {
  etag?: string;
  lastModified?: string;
  bytesHash: string;
}

/** The version of a feed that was last applied in full. */
export interface SeenVersion extends ReplyMarks {
  /** Of its offers as read, in any order, so that a new date does not alter it. */
  offersHash: string;
  /** What a run that meets it again reports. */
  counts: Pick<FeedCounts, 'unchanged' | 'skipped'>;
  /** Of what else decides how the offers are taken. It is set when the run has ended well. */
  circumstances?: string;
}

export interface FeedsTables {
  feeds: {
    id: Generated<string>;
    ownerId: string;
    companyId: string | null;
    url: string;
    /** From its first good reading on. */
    sourceId: string | null;
    isPaused: Generated<boolean>;
    /** To the offers' questions, by the listing asked about, until a run has used them. */
    answers: OptionalJson<Record<string, Answer>>;
    seen: Json<SeenVersion> | null;
    /** What its owner has been told of, and is not told again while it lasts. */
    trouble: 'failure' | 'hold' | null;
    syncedAt: Time<null>;
    nextSyncAt: Time;
    createdAt: Time;
  };
  feedRuns: {
    id: Generated<string>;
    seq: Generated<number>;
    feedId: string;
    state: 'queued' | 'reading' | 'writing' | 'done';
    /** Rises when a process takes the reading over, so that an earlier one stores nothing. */
    attempt: Generated<number>;
    /** The key of a hold that a person has lifted. */
    confirm: string | null;
    counts: Json<FeedCounts>;
    attentionCount: Generated<number>;
    problem: Json<Text> | null;
    hold: Json<FeedHold> | null;
    startedAt: Time;
    updatedAt: Time;
    finishedAt: Time<null>;
  };
}
