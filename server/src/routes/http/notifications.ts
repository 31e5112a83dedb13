import type { FastifyInstance } from 'fastify';
import { API_PREFIX } from '#shared/http/endpoint';
import { notificationsApi } from '#shared/notifications/notifications-api';
import { countUnread, listNotifications, readNotifications } from '../../services/notifications/inbox.ts';
import {
  changeMailSettings,
  changeSettings,
  readMailSettings,
  readSettings,
  unsubscribe,
} from '../../services/notifications/channel-settings.ts';
import type { Services } from '../../services/services.ts';
import { serve } from './serving/serve.ts';

export function notificationsRoutes(app: FastifyInstance, { db }: Services): void {
  const { unsubscribe: oneClick, ...inbox } = notificationsApi;
  serve(app, inbox, {
    list: ({ actor, query }) => listNotifications(db, actor, query),
    unread: ({ actor }) => countUnread(db, actor),
    read: ({ actor, params, transact }) => transact((work) => readNotifications(work, actor, params.id)),
    readAll: ({ actor, transact }) => transact((work) => readNotifications(work, actor)),
    channels: ({ actor }) => readSettings(db, actor),
    changeChannels: ({ actor, body, transact }) => transact((work) => changeSettings(work, actor, body)),
    settings: ({ actor }) => readMailSettings(db, actor),
    changeSettings: ({ actor, body, transact }) => transact((work) => changeMailSettings(work, actor, body)),
  });

  // Mail programs post a form here, or open the address in a browser, where a person must still confirm.
  void app.register((forms, _options, done) => {
    forms.addContentTypeParser('application/x-www-form-urlencoded', { parseAs: 'string' }, () => Promise.resolve({}));
    serve(
      forms,
      { oneClick },
      { oneClick: ({ params, transact }) => transact((work) => unsubscribe(work, params.key)) },
    );
    forms.get<{ Params: { key: string } }>(API_PREFIX + oneClick.path, { schema: { hide: true } }, (request, reply) =>
      reply.redirect(`/inbox/unsubscribe/${encodeURIComponent(request.params.key)}`),
    );
    done();
  });
}
