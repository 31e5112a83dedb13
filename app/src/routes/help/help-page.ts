import {
  Component,
  computed,
  effect,
  ElementRef,
  inject,
  linkedSignal,
  viewChild,
  ViewEncapsulation,
} from '@angular/core';
import { GUIDE_NAMES, type GuideName } from '#shared/site/guides';
import { injectRead } from '../../services/api/read';
import { fetchGuides } from '../../services/guides';
import { Session } from '../../services/session/session';
import { injectLanguage, injectTexts } from '../../shared/language/current-language';
import { Page } from '../../shared/layout/page';
import { ReadState } from '../../shared/states/read-state';

const texts = {
  title: { en: 'Help', ru: 'Помощь' },
  guides: { en: 'Guides', ru: 'Инструкции' },
  seeker: { en: 'Rent or buy', ru: 'Снять или купить' },
  owner: { en: 'Let or sell', ru: 'Сдать или продать' },
  curator: { en: 'For curators', ru: 'Куратору' },
};

@Component({
  selector: 'kv-help-page',
  imports: [Page, ReadState],
  // A guide's elements are not the template's, so scoped styles would miss them.
  encapsulation: ViewEncapsulation.None,
  styleUrl: './help-page.scss',
  template: `
    <kv-page back="/account" [heading]="t().title">
      <div class="cluster" role="group" [attr.aria-label]="t().guides">
        @for (name of offered(); track name) {
          <button type="button" class="pill" [attr.aria-pressed]="name === chosen()" (click)="chosen.set(name)">
            {{ t()[name] }}
          </button>
        }
      </div>
      <kv-read-state shape="text" [read]="guides" />
      <article #article class="card guide" [hidden]="!guides.value()"></article>
    </kv-page>
  `,
})
export class HelpPage {
  private readonly session = inject(Session);
  private readonly language = injectLanguage();
  private readonly article = viewChild<ElementRef<HTMLElement>>('article');

  protected readonly t = injectTexts(texts);
  protected readonly offered = computed(() =>
    GUIDE_NAMES.filter((name) => name !== 'curator' || this.session.isCurator()),
  );
  protected readonly chosen = linkedSignal<GuideName>(() => (this.session.isCurator() ? 'curator' : 'seeker'));
  protected readonly guides = injectRead(() => fetchGuides(this.language()));

  private readonly html = computed(() => this.guides.value()?.[this.chosen()] ?? '');

  constructor() {
    // The build made this HTML from our own files. A binding would add Angular's sanitizer to the first screen's script.
    effect(() => {
      const article = this.article();
      if (article) article.nativeElement.innerHTML = this.html();
    });
  }
}
