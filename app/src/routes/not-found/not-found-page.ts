import { Component } from '@angular/core';
import { RouterLink } from '@angular/router';
import { compassOutline } from 'ionicons/icons';
import { injectTexts } from '../../shared/language/current-language';
import { Page } from '../../shared/layout/page';
import { EmptyState } from '../../shared/states/empty-state';

const texts = {
  title: { en: 'Page not found', ru: 'Страница не найдена' },
  heading: { en: 'There is nothing here', ru: 'Здесь ничего нет' },
  text: { en: 'The link is out of date or has a typo.', ru: 'Ссылка устарела или в ней опечатка.' },
  toSearch: { en: 'Find premises', ru: 'Найти помещение' },
};

@Component({
  selector: 'kv-not-found-page',
  imports: [Page, EmptyState, RouterLink],
  template: `
    <kv-page [heading]="t().title" back="/search">
      <kv-empty-state [icon]="icon" [heading]="t().heading" [text]="t().text">
        <a class="btn primary" routerLink="/search">{{ t().toSearch }}</a>
      </kv-empty-state>
    </kv-page>
  `,
})
export class NotFoundPage {
  protected readonly t = injectTexts(texts);
  protected readonly icon = compassOutline;
}
