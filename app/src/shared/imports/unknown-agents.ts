import { Component, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { screens } from '#shared/site/screens';
import { injectTexts } from '../language/current-language';

const texts = {
  title: { en: 'Agents who are not in the team', ru: 'Агенты, которых нет в команде' },
  text: {
    en: 'Their offers go to an admin. An agent is known by the e-mail or the phone in their profile.',
    ru: 'Их предложения достаются администратору. Агента мы узнаём по почте или телефону из его профиля.',
  },
  invite: { en: 'Invite them', ru: 'Пригласить в команду' },
};

@Component({
  selector: 'kv-unknown-agents',
  imports: [RouterLink],
  host: { class: 'card' },
  template: `
    <h2>{{ t().title }}</h2>
    @for (agent of agents(); track agent) {
      <p class="small user-text">{{ agent }}</p>
    }
    <p class="muted small">{{ t().text }}</p>
    <a class="btn" [routerLink]="screens.team">{{ t().invite }}</a>
  `,
})
export class UnknownAgents {
  readonly agents = input.required<string[]>();
  protected readonly screens = screens;
  protected readonly t = injectTexts(texts);
}
