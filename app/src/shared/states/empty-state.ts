import { Component, input } from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';

/** Says why there is nothing to show. Its content is what to do next. */
@Component({
  selector: 'kv-empty-state',
  imports: [IonIcon],
  styleUrl: './empty-state.scss',
  template: `
    @if (icon(); as icon) {
      <ion-icon aria-hidden="true" [icon]="icon" />
    }
    <h2>{{ heading() }}</h2>
    @if (text(); as text) {
      <p class="muted">{{ text }}</p>
    }
    <div class="cluster"><ng-content /></div>
  `,
})
export class EmptyState {
  readonly icon = input<string>();
  readonly heading = input.required<string>();
  readonly text = input<string>();
}
