@let note = opened();
@let draft = note?.draft();
<kv-page [heading]="t().title" back="/agenda" width="narrow">
  <p slot="header" class="muted truncate">{{ draft?.title }}</p>
  @if (note && draft) {
    @if (draft.sendingKey) {
      <section class="card waiting" role="status">
        <h2>{{ online() ? t().sending : t().queued }}</h2>
        <p>{{ (online() && photoFailure()) || t().queuedHint }}</p>
        <button
          type="button"
          class="btn plain"
          [disabled]="note.isSending()"
          (click)="note.change({ sendingKey: undefined })"
        >
          {{ t().edit }}
        </button>
      </section>
    } @else if (!note.hasContent() && note.sentTo(); as id) {
      <kv-empty-state [icon]="icons.checkmark" [heading]="t().sent" [text]="t().sentHint">
        <a class="btn primary" [routerLink]="screens.shortlist(id)">{{ t().openList }}</a>
        <button type="button" class="btn plain" (click)="note.sentTo.set(undefined)">{{ t().more }}</button>
      </kv-empty-state>
    } @else {
      <div class="card">
        <kv-chips-field [field]="business" [label]="t().business" [options]="businesses" />
      </div>
      <div class="card flush">
        @for (point of points(); track point) {
          <div class="list-row" role="group" [attr.aria-label]="checkpoints[point] | text">
            <span class="grow">{{ checkpoints[point] | text }}</span>
            <button
              type="button"
              class="icon-btn fine"
              [attr.aria-label]="t().fine"
              [attr.aria-pressed]="draft.marks[point] === true"
              (click)="mark(note, point, true)"
            >
              <ion-icon aria-hidden="true" [icon]="icons.checkmark" />
            </button>
            <button
              type="button"
              class="icon-btn problem"
              [attr.aria-label]="t().problem"
              [attr.aria-pressed]="draft.marks[point] === false"
              (click)="mark(note, point, false)"
            >
              <ion-icon aria-hidden="true" [icon]="icons.close" />
            </button>
          </div>
        }
      </div>
      <div class="card">
        <kv-text-field [field]="text" [label]="t().notes" [rows]="4" [maxLength]="maxLength" />
        <kv-photo-editor [list]="note.photos" [label]="t().photos" [hasCover]="false" />
        @if (lists().length) {
          <kv-select-field [field]="shortlist" [label]="t().shortlist" [options]="lists()" />
        }
        <p class="small muted">{{ t().kept }}</p>
      </div>
      @if (note.hasContent()) {
        <button type="button" class="btn plain text-danger" (click)="clear(note)">{{ t().clear }}</button>
      }
    }
  }
  @if (note && !draft?.sendingKey && !note.sentTo()) {
    <button slot="bar" type="button" class="btn primary" [disabled]="!note.hasContent()" (click)="send(note)">
      {{ t().send }}
    </button>
  }
</kv-page>
