import { Component, input, type Signal } from '@angular/core';
import { RouterLink } from '@angular/router';
import type { UnknownAgent } from '#shared/imports/import';
import { screens } from '#shared/site/screens';
import { injectTexts } from '../language/current-language';

export interface AgentInviting {
  /** By e-mail. */
  standings: Signal<Map<string | null, 'invited' | 'joined'>>;
  disabled: Signal<boolean>;
  invite: (email: string) => Promise<void>;
}

const texts = {
  title: { en: 'Agents who are not in the team', ru: 'Агенты, которых нет в команде' },
  text: {
    en: 'Their offers go to an admin. Invite them as brokers: once they join, the next update hands the offers over. A member is known only by the e-mail or phone that they sign in with.',
    ru: 'Их предложения достаются администратору. Пригласите их брокерами: когда они вступят, следующее обновление передаст им объявления. Сотрудника мы узнаём только по почте или телефону для входа.',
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
          @if (inviting().standings().get(email); as standing) {
            <span class="muted small" role="status">{{ t()[standing] }}</span>
          } @else {
            <button
              type="button"
              class="btn soft small"
              [attr.aria-label]="t().invite + ': ' + email"
              [disabled]="inviting().disabled()"
              (click)="inviting().invite(email)"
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
  readonly companyId = input.required<string>();
  readonly agents = input.required<UnknownAgent[]>();
  readonly inviting = input.required<AgentInviting>();

  protected readonly screens = screens;
  protected readonly t = injectTexts(texts);
}
