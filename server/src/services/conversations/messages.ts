import { sql } from 'kysely';
import type { Question, Reply } from '#shared/conversations/conversations-api';
import { answerIn, ASKED_FACTS, type Answers } from '#shared/conversations/fact-questions';
import type { DealMessage } from '#shared/deals/deal-message';
import type { Page, PageQuery } from '#shared/http/page';
import type { Database } from '../../shared/database/database.ts';
import type { ConversationRow } from '../../shared/database/tables/conversations.ts';
import { readLog } from '../../shared/paging.ts';
import { readUpTo } from '../threads/reading.ts';
import type { Participant } from '../threads/thread.ts';
import type { ConversationRoom } from './conversation-room.ts';

type Words = Question & Reply;

/** A typed reply answers a question only when it comes next, and one question alone is waiting. */
function questionsAfter({ conversation, live, by }: ConversationRoom<Participant>, words: Words): Answers {
  const { questions, lastWriter } = conversation;
  if (by.party === 'seeker') return { ...(words.fact && { [words.fact]: null }), ...questions };
  if (words.answers) return { ...questions, ...words.answers };
  const [waiting, ...others] = ASKED_FACTS.filter((name) => questions[name] === null && live[name] === null);
  if (!waiting || others.length > 0 || lastWriter !== 'seeker') return questions;
  return { ...questions, [waiting]: answerIn(words.text, waiting) ?? null };
}

/** Whoever writes has read what came before. */
export async function postMessage(room: ConversationRoom<Participant>, words: Words): Promise<DealMessage> {
  await room.requireOpen();
  const messageCount = room.conversation.messageCount + 1;
  const lastWriter = room.by.party === 'seeker' ? 'seeker' : 'owner';
  await room.update({ messageCount, lastWriter, questions: JSON.stringify(questionsAfter(room, words)) });
  await readUpTo(room.work, room.key, room.by.id, messageCount);
  const message = await room.write(words.text);
  await room.tell('deal_message', () => ({ note: words.text }));
  await room.finish();
  return message;
}

/** Several people may write for a company, so its lines are signed. */
export function listLines(db: Database, conversation: ConversationRow, query: PageQuery): Promise<Page<DealMessage>> {
  const name = sql<string | null>`(select nullif(name, '') from users
    where users.id = author_id and author_party = 'owner' and ${conversation.companyId !== null})`;
  const lines = db.selectFrom('dealMessages').selectAll().select(name.as('authorName'));
  return readLog(lines.where('conversationId', '=', conversation.id), query);
}
