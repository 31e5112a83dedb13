import { Component, computed, inject, input, signal } from '@angular/core';
import type { Feed } from '#shared/feeds/feed';
import { FeedChange } from '#shared/feeds/feeds-api';
import { Session } from '../../services/session/session';
import { createForm } from '../../shared/forms/form';
import { TextField } from '../../shared/forms/text-field';
import { commonTexts } from '../../shared/language/common-texts';
import { injectTexts } from '../../shared/language/current-language';
import { Sheet } from '../../shared/layout/sheet';
import { CurrentFeed } from './current-feed';
import { feedTexts } from './feed-texts';

/** The feed's address, and the ways to change or end the connection. */
@Component({
  selector: 'kv-feed-connection',
  imports: [Sheet, TextField],
  host: { class: 'card' },
  styles: '.address { overflow-wrap: anywhere; user-select: text; }',
  template: `
    @let shown = feed();
    <h2>{{ t().settings }}</h2>
    <p class="muted small address">{{ shown.url }}</p>
    @if (company(); as company) {
      <div class="row">
        <span>{{ t().company }}</span><b class="user-text">{{ company.name }}</b>
      </div>
    }
    <div class="cluster">
      <button class="btn small" [disabled]="current.disabled()" (click)="editAddress()">{{ t().changeAddress }}</button>
      <button class="btn small" [disabled]="current.disabled()" (click)="current.change({ isPaused: !shown.isPaused })">
        {{ shown.isPaused ? t().resume : t().pause }}
      </button>
      @for (each of shown.companyId ? [] : administered(); track each.companyId) {
        <button class="btn small" [disabled]="current.disabled()" (click)="current.moveTo(each)">
          {{ t().moveTo(each.name) }}
        </button>
      }
      <button class="btn small danger" [disabled]="current.disabled()" (click)="current.disconnect(shown)">
        {{ t().disconnect }}
      </button>
    </div>
    <kv-sheet [heading]="t().changeAddress" [(open)]="isEditing">
      <kv-text-field type="url" [field]="form.fields.url" [label]="t().address" (keydown.enter)="saveAddress()" />
      <button slot="bar" class="btn primary" [disabled]="current.disabled()" (click)="saveAddress()">
        {{ t().save }}
      </button>
    </kv-sheet>
  `,
})
export class FeedConnection {
  private readonly session = inject(Session);
  readonly feed = input.required<Feed>();
  protected readonly current = inject(CurrentFeed);
  protected readonly t = injectTexts({ ...commonTexts, ...feedTexts });
  protected readonly form = createForm(FeedChange, { url: '' });
  protected readonly isEditing = signal(false);
  protected readonly administered = computed(
    () => this.session.user()?.memberships.filter(({ role }) => role === 'admin') ?? [],
  );
  protected readonly company = computed(() =>
    this.administered().find(({ companyId }) => companyId === this.feed().companyId),
  );

  protected editAddress(): void {
    if (!this.form.dirty()) this.form.reset({ url: this.feed().url });
    this.isEditing.set(true);
  }

  protected async saveAddress(): Promise<void> {
    const body = this.form.validate();
    if (!body || !(await this.current.change(body, { retry: () => this.saveAddress(), form: this.form }))) return;
    this.form.reset(this.form.value());
    this.isEditing.set(false);
  }
}
