import type { FastifyRequest } from 'fastify';
import { INSTALL_HEADER, type Endpoint } from '#shared/http/endpoint';
import { Refusal } from '#shared/http/refusal';
import { pickLanguage, type Language } from '#shared/language/language';
import type { Visitor } from '../../../services/accounts/devices.ts';
import { authenticate, type SignedIn } from '../../../services/accounts/sign-ins.ts';
import type { Core } from '../../../shared/core.ts';
import { networkOf } from '../../../utils/network.ts';

export function languageOf(request: FastifyRequest): Language {
  return pickLanguage(request.headers['accept-language']?.match(/[a-z]{2,}[\w-]*/gi) ?? []);
}

export function visitorOf(request: FastifyRequest): Visitor {
  return {
    address: networkOf(request.ip),
    installId: request.headers[INSTALL_HEADER]?.toString(),
    userAgent: request.headers['user-agent'] ?? '',
    language: languageOf(request),
  };
}

export function tokenOf(request: FastifyRequest): string {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

/** Who is calling, if the endpoint lets them in. */
export async function admit(core: Core, { access, method, fresh }: Endpoint, token: string): Promise<SignedIn | null> {
  const actor = token ? await authenticate(core, token) : null;
  if (access === 'anyone') return actor?.owesSecondFactor ? null : actor;
  if (!actor) throw new Refusal('signed_out');
  if (access === 'token') return actor;
  if (actor.owesSecondFactor) throw new Refusal('second_factor_due');
  if (fresh && !actor.isFresh) throw new Refusal('confirmation_needed');
  if (access === 'curator' && actor.role !== 'curator') throw new Refusal('forbidden');
  if (access === 'account' || method === 'GET') return actor;

  const reason = actor.suspendedReason;
  if (reason !== null) {
    const text = { en: `Your account is suspended: ${reason}`, ru: `Ваш аккаунт заблокирован: ${reason}` };
    throw new Refusal('account_suspended', { text });
  }
  if (!actor.hasProfile) throw new Refusal('profile_incomplete');
  if (actor.isConsentDue) throw new Refusal('consent_due');
  return actor;
}
