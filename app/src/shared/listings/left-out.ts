import { Component, computed, input } from '@angular/core';

/** One quiet line for all that a card cannot say: «Не указано: НДС, комиссия». */
@Component({
  selector: 'kv-left-out',
  host: { class: 'muted small', '[hidden]': '!list()' },
  template: '@if (list()) { {{ label() }}: {{ list() }} }',
})
export class LeftOut {
  readonly label = input.required<string>();
  readonly names = input.required<string[]>();

  protected readonly list = computed(() => {
    const names = this.names().map((name) => name.replace(/^\p{Lu}(?!\p{Lu})/u, (capital) => capital.toLowerCase()));
    return names.join(names.some((name) => name.includes(', ')) ? '; ' : ', ');
  });
}
