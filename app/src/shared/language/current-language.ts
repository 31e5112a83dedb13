import { computed, effect, inject, Injectable, signal, type Signal } from '@angular/core';
import { pickLanguage, translate, type Language, type Texts, type Translated } from '#shared/language/language';

@Injectable({ providedIn: 'root' })
export class CurrentLanguage {
  /** Null follows the device. */
  readonly chosen = signal<Language | null>(null);
  readonly value = computed(() => this.chosen() ?? pickLanguage(navigator.languages));

  constructor() {
    effect(() => (document.documentElement.lang = this.value()));
  }
}

export function injectLanguage(): Signal<Language> {
  return inject(CurrentLanguage).value;
}

export function injectTexts<T extends Texts>(texts: T): Signal<Translated<T>> {
  const language = injectLanguage();
  return computed(() => translate(texts, language()));
}
