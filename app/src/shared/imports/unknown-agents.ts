import { Component, computed, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { companiesApi } from '#shared/companies/companies-api';
import type { UnknownAgent } from '#shared/imports/import';
import { screens } from '#shared/site/screens';
import { Api } from '../../services/api/api';
import { injectRead } from '../../services/api/read';
import { injectWrite } from '../../services/api/write';
import { rereadOnChange } from '../../services/reread-on-change';
import { injectTexts } from '../language/current-language';

const texts = {
  title: { en: 'Agents who are not in the team', ru: 'Агенты, которых нет в команде' },
  text: {
    en: 'Their offers go to an admin. Invite them as brokers: once they join, the next update hands the offers over.',
    ru: 'Их предложения достаются администратору. Пригласите их брокерами: когда они вступят, следующее обновление передаст им объявления.',
  },
  invite: { en: 'Invite', ru: 'Пригласить' },
  invited: { en: 'Invited', ru: 'Приглашение отправлено' },
  joined: { en: 'In the team', ru: 'В команде' },
  team: { en: 'Open the team', ru: 'Открыть команду' },
};

@Component({
  selector: 'kv-unknown-agents',
  imports: [RouterLink],
  host: { class: 'card' },
  template: `
    <h2>{{ t().title }}</h2>
    <p class="muted small">{{ t().text }}</p>
    @for (agent of agents(); track $index) {
      <div class="row">
        <p class="grow small user-text">{{ agent.label }}</p>
        @if (agent.email; as email) {
          @if (standings().get(email); as standing) {
            <span class="muted small" role="status">{{ t()[standing] }}</span>
          } @else {
            <button
              type="button"
              class="btn soft small"
              [attr.aria-label]="t().invite + ': ' + email"
              [disabled]="writing.disabled()"
              (click)="invite(email)"
            >
              {{ t().invite }}
            </button>
          }
        }
      </div>
    }
    <a class="btn" [routerLink]="screens.team" [queryParams]="{ company: companyId() }">{{ t().team }}</a>
  `,
})
export class UnknownAgents {
  private readonly api = inject(Api);

  readonly companyId = input.required<string>();
  readonly agents = input.required<UnknownAgent[]>();

  protected readonly screens = screens;
  protected readonly t = injectTexts(texts);
  protected readonly writing = injectWrite();
  private readonly team = injectRead(() => this.api.call(companiesApi.team, { params: { id: this.companyId() } }));
  protected readonly standings = computed(() => {
    const { members = [], invitations = [] } = this.team.value() ?? {};
    return new Map<string | null, 'invited' | 'joined'>([
      ...invitations.filter(({ isExpired }) => !isExpired).map(({ identifier }) => [identifier, 'invited'] as const),
      ...members.map(({ email }) => [email, 'joined'] as const),
    ]);
  });

  constructor() {
    rereadOnChange(['company'], this.team.reload);
  }

  protected async invite(email: string): Promise<void> {
    const request = { params: { id: this.companyId() }, body: { email, role: 'broker' } } as const;
    await this.writing.run(() => this.api.call(companiesApi.invite, request), { retry: () => this.invite(email) });
    await this.team.reload();
  }
}
