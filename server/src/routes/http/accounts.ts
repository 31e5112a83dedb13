import type { FastifyInstance } from 'fastify';
import { accountsApi } from '#shared/accounts/accounts-api';
import { byEmail } from '../../services/accounts/email-codes.ts';
import { changeProfile, readUser } from '../../services/accounts/profile.ts';
import { sendCode, verifyCode } from '../../services/accounts/sign-in-codes.ts';
import { endSignIn, listSignIns } from '../../services/accounts/sign-ins.ts';
import type { Services } from '../../services/services.ts';
import { serve } from './serving/serve.ts';

export function accountsRoutes(app: FastifyInstance, services: Services): void {
  serve(app, accountsApi, {
    requestCode: ({ visitor, body }) => sendCode(services, visitor, byEmail(services, body.email)),
    verifyCode: ({ visitor, body, actor }) =>
      verifyCode(services, visitor, { method: 'email', identifier: body.email, code: body.code }, actor),
    signOut: ({ actor, transact }) => transact((work) => endSignIn(work, actor, actor.signInId)),
    me: ({ actor }) => readUser(services.db, services.settings, actor.id),
    changeMe: ({ actor, body, transact }) => transact((work) => changeProfile(work, actor, body)),
    signIns: ({ actor, query }) => listSignIns(services, actor, query),
    endSignIn: ({ actor, params, transact }) => transact((work) => endSignIn(work, actor, params.id)),
  });
}
