import type { FastifyInstance } from 'fastify';
import { shortlistsApi } from '#shared/shortlists/shortlists-api';
import { screens } from '#shared/site/screens';
import type { Services } from '../../services/services.ts';
import { dropInvitation, invite, joinShortlist, myInvitations } from '../../services/shortlists/invitations.ts';
import { addNote, castVote, deleteNote, putItem, removeItem } from '../../services/shortlists/items.ts';
import { endLink, readSharedShortlist, shareShortlist } from '../../services/shortlists/link.ts';
import { removeMember } from '../../services/shortlists/members.ts';
import { listShortlists, readShortlist } from '../../services/shortlists/reading.ts';
import { createShortlist, deleteShortlist, renameShortlist } from '../../services/shortlists/shortlists.ts';
import { shortlistWorkbook } from '../../services/shortlists/workbook.ts';
import { serve } from './serving/serve.ts';

export function shortlistsRoutes(app: FastifyInstance, { db, clock, settings }: Services): void {
  // In a scope of their own, so that the header is on nothing else.
  void app.register((scope, _options, done) => {
    scope.addHook('onRequest', (_request, reply, next) => {
      reply.header('x-robots-tag', 'noindex, nofollow');
      next();
    });
    scope.get(screens.sharedShortlist('*'), (_request, reply) => reply.sendFile('/index.html'));
    serve(scope, shortlistsApi, {
      list: async ({ actor, query }) => ({
        items: await listShortlists(db, actor, query.listingId),
        invitations: await myInvitations(db, actor, clock.now()),
      }),
      create: ({ actor, body, transact }) => transact((work) => createShortlist(work, actor, body)),
      get: ({ actor, params }) => readShortlist(db, actor, params.id),
      rename: ({ actor, params, body, transact }) =>
        transact((work) => renameShortlist(work, actor, params.id, body.name)),
      delete: ({ actor, params, transact }) => transact((work) => deleteShortlist(work, actor, params.id)),
      workbook: async ({ actor, params, visitor }) =>
        shortlistWorkbook(await readShortlist(db, actor, params.id), visitor.language, settings.PUBLIC_URL),
      putItem: ({ actor, params, body, transact }) => transact((work) => putItem(work, actor, params, body)),
      removeItem: ({ actor, params, transact }) => transact((work) => removeItem(work, actor, params)),
      vote: ({ actor, params, body, transact }) => transact((work) => castVote(work, actor, params, body.vote)),
      addNote: ({ actor, params, body, transact }) => transact((work) => addNote(work, actor, params, body)),
      deleteNote: ({ actor, params, transact }) => transact((work) => deleteNote(work, actor, params, params.noteId)),
      invite: ({ actor, params, body, transact }) => transact((work) => invite(work, actor, params.id, body)),
      join: ({ actor, params, transact }) => transact((work) => joinShortlist(work, actor, params.id)),
      dropInvitation: ({ actor, params, transact }) =>
        transact((work) => dropInvitation(work, actor, params.id, params.invitationId)),
      removeMember: ({ actor, params, transact }) =>
        transact((work) => removeMember(work, actor, params.id, params.userId)),
      share: ({ actor, params, body, transact }) =>
        transact((work) => shareShortlist(work, actor, params.id, body.includeNotes)),
      endLink: ({ actor, params, transact }) => transact((work) => endLink(work, actor, params.id)),
      shared: ({ params }) => readSharedShortlist(db, params.key),
    });
    done();
  });
}
