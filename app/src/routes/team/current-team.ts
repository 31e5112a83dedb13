import { computed, effect, inject, Injectable, signal, untracked } from '@angular/core';
import type { Observable } from 'rxjs';
import { companiesApi } from '#shared/companies/companies-api';
import { Api } from '../../services/api/api';
import { injectRead } from '../../services/api/read';
import { injectWrite, type WriteOptions } from '../../services/api/write';
import { Memberships } from '../../services/memberships';
import { rereadOnChange } from '../../services/reread-on-change';
import { Session } from '../../services/session/session';

/** The company that the Team screen shows, and the one way in which its parts change it. */
@Injectable()
export class CurrentTeam {
  private readonly api = inject(Api);
  private readonly session = inject(Session);
  private readonly memberships = inject(Memberships);
  private readonly writing = injectWrite();

  readonly chosenId = signal<string | undefined>(undefined);
  readonly id = computed(() => {
    const all = this.session.memberships();
    return (all.find(({ companyId }) => companyId === this.chosenId()) ?? all[0])?.companyId;
  });
  readonly read = injectRead(() => {
    const id = this.id();
    return id ? this.api.call(companiesApi.team, { params: { id } }) : null;
  });
  readonly isLastAdmin = computed(() => {
    const { myRole, members = [] } = this.read.value() ?? {};
    return myRole === 'admin' && members.filter(({ role, isSuspended }) => role === 'admin' && !isSuspended).length < 2;
  });
  readonly disabled = this.writing.disabled;

  constructor() {
    rereadOnChange(['company'], this.read.reload);
    effect(() => {
      const team = this.read.value();
      if (team) untracked(() => this.memberships.keep(team));
    });
  }

  /** Says whether it went. The team is read again either way, since a refusal may mean that it has changed. */
  async change(request: (api: Api) => Observable<unknown>, options: Partial<WriteOptions> = {}): Promise<boolean> {
    const retry = (): unknown => this.change(request, options);
    const reply = await this.writing.run(() => request(this.api), { retry, ...options });
    await this.read.reload();
    return reply !== undefined;
  }
}
