import { Component, inject, input, viewChild, type Signal } from '@angular/core';
import { IonModalToken } from '@ionic/angular/ion-modal-token';
import type { ShortlistSummary } from '#shared/shortlists/shortlist';
import { injectTexts } from '../language/current-language';
import { SheetFrame } from '../layout/sheet-frame';
import { ReadState } from '../states/read-state';
import type { Reading } from '../states/screen-reads';
import { NameForm } from './name-form';
import { shortlistTexts } from './shortlist-texts';

/** The user's lists, and what can be done to them with one listing. */
export interface Filing {
  readonly read: Reading;
  readonly lists: Signal<ShortlistSummary[] | undefined>;
  readonly disabled: Signal<boolean>;
  toggle(list: ShortlistSummary): Promise<void>;
  /** Whether it was made. */
  start(name: string, retry: () => unknown): Promise<boolean>;
}

@Component({
  selector: 'kv-filing-sheet',
  imports: [SheetFrame, ReadState, NameForm],
  template: `
    <kv-sheet-frame [heading]="t().file" (closed)="close()">
      <kv-read-state [read]="filing().read" [count]="2" />
      @if (filing().lists(); as lists) {
        <div>
          @for (list of lists; track list.id) {
            <label class="tick">
              <input type="checkbox" [checked]="list.held" (click)="$event.preventDefault(); filing().toggle(list)" />
              <span class="grow">{{ list.name }}</span>
              <span class="muted small">{{ list.itemCount }}</span>
            </label>
          } @empty {
            <p class="muted">{{ t().noneText }}</p>
          }
        </div>
        <kv-shortlist-name-form
          #form
          [label]="t().newList"
          [action]="t().create"
          [isPrimary]="lists.length === 0"
          [disabled]="filing().disabled()"
          (named)="start($event, form)"
        />
      }
      @if (filing().lists()?.length) {
        <button slot="bar" class="btn primary" (click)="finish()">{{ t().done }}</button>
      }
    </kv-sheet-frame>
  `,
})
export class FilingSheet {
  private readonly sheet = inject(IonModalToken);
  private readonly nameForm = viewChild(NameForm);
  readonly filing = input.required<Filing>();

  protected readonly t = injectTexts(shortlistTexts);

  protected async start(name: string, form: NameForm): Promise<void> {
    if (await this.filing().start(name, () => form.send())) this.close();
  }

  /** A name that is typed and not yet sent still makes its list. */
  protected finish(): void {
    if (this.nameForm()?.isTyped()) this.nameForm()?.send();
    else this.close();
  }

  protected close(): void {
    void this.sheet.dismiss();
  }
}
