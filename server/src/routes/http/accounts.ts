import type { FastifyInstance } from 'fastify';
import { accountsApi } from '#shared/accounts/accounts-api';
import { wayInOf, type EmailOrPhone } from '#shared/accounts/way-in';
import { changeProfile, readMe } from '../../services/accounts/profile.ts';
import { offerAuthenticator, passSecondFactor } from '../../services/accounts/second-factor.ts';
import { confirmSignIn, sendCode, verifyCode, withProof, type Proof } from '../../services/accounts/sign-in-codes.ts';
import { endSignIn, listSignIns } from '../../services/accounts/sign-ins.ts';
import { removeWayIn, setWayIn } from '../../services/accounts/ways-in.ts';
import type { Services } from '../../services/services.ts';
import { serve } from './serving/serve.ts';

const proofIn = (body: EmailOrPhone & { code: string }): Proof => ({ ...wayInOf(body), code: body.code });

export function accountsRoutes(app: FastifyInstance, services: Services): void {
  serve(app, accountsApi, {
    requestCode: ({ visitor, body }) => sendCode(services, visitor, wayInOf(body)),
    verifyCode: ({ visitor, body, actor }) => verifyCode(services, visitor, proofIn(body), actor),
    confirm: ({ visitor, body, actor }) => confirmSignIn(services, visitor, actor, proofIn(body)),
    offerAuthenticator: ({ actor, transact }) => transact((work) => offerAuthenticator(work, actor)),
    passSecondFactor: ({ actor, body }) => passSecondFactor(services, actor, body.code),
    signOut: ({ actor, transact }) => transact((work) => endSignIn(work, actor, actor.signInId)),
    me: async ({ actor }) => ({ ...(await readMe(services.db, services.settings, actor)), isFresh: actor.isFresh }),
    changeMe: ({ actor, body, transact }) => transact((work) => changeProfile(work, actor, body)),
    setWayIn: ({ visitor, actor, body }) =>
      withProof(services, visitor, proofIn(body), (work) => setWayIn(work, actor, wayInOf(body))),
    removeWayIn: ({ actor, params, transact }) => transact((work) => removeWayIn(work, actor, params.method)),
    signIns: ({ actor, query }) => listSignIns(services, actor, query),
    endSignIn: ({ actor, params, transact }) => transact((work) => endSignIn(work, actor, params.id)),
  });
}
