import {
  afterRenderEffect,
  Component,
  computed,
  input,
  linkedSignal,
  output,
  signal,
  viewChild,
  type ElementRef,
} from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';

export interface Suggestion {
  label: string;
  detail?: string;
  note?: string;
  icon?: string;
}

let lists = 0;

/** The options of a combobox. It hangs below its positioned parent; the input takes `[kvSuggestions]`. */
@Component({
  selector: 'kv-suggestion-list',
  templateUrl: './suggestion-list.html',
  styleUrl: './suggestion-list.scss',
  imports: [IonIcon],
})
export class SuggestionList<Item extends Suggestion = Suggestion> {
  readonly items = input.required<readonly Item[]>();
  readonly label = input.required<string>();
  readonly picked = output<Item>();

  readonly id = `suggestions-${++lists}`;
  readonly isWanted = signal(false);
  readonly isOpen = computed(() => this.isWanted() && this.items().length > 0);
  readonly activeId = computed(() => (this.isOpen() && this.active() >= 0 ? `${this.id}-${this.active()}` : null));
  protected readonly active = linkedSignal({ source: this.items, computation: () => -1 });
  private readonly box = viewChild.required<ElementRef<HTMLElement>>('box');

  constructor() {
    // Under a field low on the screen, the list would open behind the bottom bar or the keyboard.
    afterRenderEffect(() => {
      if (this.isWanted() && this.items().length > 0) this.box().nativeElement.scrollIntoView({ block: 'nearest' });
    });
  }

  onKey(event: KeyboardEvent): void {
    const count = this.items().length;
    const item = this.isOpen() ? this.items()[this.active()] : undefined;
    if (event.key === 'ArrowDown') this.active.update((at) => (at + 1) % Math.max(1, count));
    else if (event.key === 'ArrowUp') this.active.update((at) => (at > 0 ? at : count) - 1);
    else if (event.key === 'Enter' && item) this.pick(item);
    else if (event.key !== 'Enter' && !(event.key === 'Escape' && this.isOpen())) return;
    this.isWanted.set(event.key.startsWith('Arrow'));
    event.preventDefault();
  }

  protected pick(item: Item): void {
    this.isWanted.set(false);
    this.picked.emit(item);
  }
}
