import type { FastifyInstance } from 'fastify';
import { found } from '#shared/http/refusal';
import { searchApi } from '#shared/search/search-api';
import { publishedCards } from '../../services/listings/cards.ts';
import { Interpreter } from '../../services/phrases/interpreter.ts';
import { foundNothing } from '../../services/search/search.ts';
import type { Services } from '../../services/services.ts';
import { utf8Of } from '../../utils/utf8.ts';
import { serve } from './serving/serve.ts';

/** These replies are built field by field, and passing them through their schemas would cost as much as the search. */
function written(reply: object): Buffer {
  return Buffer.from(JSON.stringify(reply));
}

export function searchRoutes(app: FastifyInstance, { search, emptySearches, db, clock }: Services): void {
  const interpreter = new Interpreter({ search, db, clock });
  serve(app, searchApi, {
    list: async ({ query }) => {
      const page = await search.list(query);
      if (foundNothing(page)) emptySearches.count(query);
      return utf8Of(page);
    },
    facets: async ({ query }) => written(await search.facets(query)),
    map: async ({ query }) => written(await search.map(query)),
    suggestions: async ({ query }) => ({ items: await search.suggestions(query) }),
    interpretation: ({ query: { q = '' } }) => interpreter.interpret(q),
    card: async ({ params: { id } }) => found((await publishedCards(db, [id])).get(id)),
  });
}
