import { computed, inject } from '@angular/core';
import { companiesApi } from '#shared/companies/companies-api';
import type { AgentInviting } from '../shared/imports/unknown-agents';
import { Api } from './api/api';
import { injectRead } from './api/read';
import { injectWrite } from './api/write';
import { rereadOnChange } from './reread-on-change';

/** Invites a file's unknown agents as brokers. It reads nothing while there is no company to invite them to. */
export function injectAgentInviting(companyOf: () => string | null | undefined): AgentInviting {
  const api = inject(Api);
  const writing = injectWrite();
  const companyId = computed(companyOf);
  const team = injectRead(() => {
    const id = companyId();
    return id ? api.call(companiesApi.team, { params: { id } }) : null;
  });
  rereadOnChange(['company'], team.reload);

  const standings = computed(() => {
    const { members = [], invitations = [] } = team.value() ?? {};
    return new Map<string | null, 'invited' | 'joined'>([
      ...invitations.filter(({ isExpired }) => !isExpired).map(({ identifier }) => [identifier, 'invited'] as const),
      ...members.map(({ email }) => [email, 'joined'] as const),
    ]);
  });

  async function invite(email: string): Promise<void> {
    const id = companyId();
    if (!id) return;
    const request = { params: { id }, body: { email, role: 'broker' } } as const;
    await writing.run(() => api.call(companiesApi.invite, request), { retry: () => invite(email) });
    await team.reload();
  }

  return { standings, disabled: writing.disabled, invite };
}
