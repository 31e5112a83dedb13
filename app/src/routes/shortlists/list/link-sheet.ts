import { Component, computed, inject, input, linkedSignal, model } from '@angular/core';
import type { Shortlist } from '#shared/shortlists/shortlist';
import { shortlistsApi } from '#shared/shortlists/shortlists-api';
import { screens } from '#shared/site/screens';
import { Api } from '../../../services/api/api';
import { apiUrl } from '../../../services/device/api-url';
import { Sharing } from '../../../services/device/sharing';
import { Dialogs } from '../../../services/overlays/dialogs';
import { injectTexts } from '../../../shared/language/current-language';
import { Sheet } from '../../../shared/layout/sheet';
import { shortlistTexts } from '../../../shared/shortlists/shortlist-texts';
import { OpenShortlist } from './open-shortlist';

@Component({
  selector: 'kv-link-sheet',
  imports: [Sheet],
  styles: ':host { display: contents; }',
  template: `
    @let isAuthor = shortlist().isAuthor;
    <kv-sheet [(open)]="open" [heading]="t().link">
      <p>{{ t().linkText }}</p>
      @if (path(); as path) {
        <input
          #address
          class="control"
          readonly
          [value]="urlOf(path)"
          [attr.aria-label]="t().link"
          (focus)="address.select()"
        />
      }
      <div>
        @if (isAuthor) {
          <label class="tick">
            <input #box type="checkbox" [checked]="includeNotes()" (change)="setNotes(box.checked)" />
            {{ t().includeNotes }}
          </label>
        }
        <p class="muted small">{{ includeNotes() ? t().withNotes : t().withoutNotes }}</p>
      </div>
      @if (isAuthor && path()) {
        <button slot="bar" class="btn danger" [disabled]="list.disabled()" (click)="end()">{{ t().endLink }}</button>
      }
      @if (path(); as path) {
        <button slot="bar" class="btn primary" (click)="send(path)">{{ t().sendLink }}</button>
      } @else if (isAuthor) {
        <button slot="bar" class="btn primary" [disabled]="list.disabled()" (click)="share(includeNotes())">
          {{ t().makeLink }}
        </button>
      }
    </kv-sheet>
  `,
})
export class LinkSheet {
  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);
  private readonly sharing = inject(Sharing);
  protected readonly list = inject(OpenShortlist);
  readonly shortlist = input.required<Shortlist>();
  readonly open = model.required<boolean>();

  protected readonly t = injectTexts(shortlistTexts);
  protected readonly urlOf = apiUrl;
  private readonly showsNotes = computed(() => this.shortlist().link?.includeNotes ?? false);
  protected readonly includeNotes = linkedSignal(this.showsNotes);
  protected readonly path = computed(() => {
    const { link } = this.shortlist();
    return link && screens.sharedShortlist(link.key);
  });

  protected async setNotes(includeNotes: boolean): Promise<void> {
    this.includeNotes.set(includeNotes);
    if (!this.path()) return;
    await this.share(includeNotes);
    // The box must never say that notes are hidden while the link shows them.
    this.includeNotes.set(this.showsNotes());
  }

  protected async share(includeNotes: boolean): Promise<void> {
    const request = { params: { id: this.list.id }, body: { includeNotes } };
    await this.list.send(() => this.api.call(shortlistsApi.share, request), { retry: () => this.share(includeNotes) });
  }

  protected send(path: string): Promise<void> {
    return this.sharing.shareLink({ title: this.shortlist().name, path });
  }

  protected async end(): Promise<void> {
    const { askEndLink: title, endLinkText: message, endLink: confirm } = this.t();
    if (!(await this.dialogs.confirm({ title, message, confirm, danger: true }))) return;
    const params = { id: this.list.id };
    await this.list.send(() => this.api.call(shortlistsApi.endLink, { params }), { retry: () => this.end() });
  }
}
