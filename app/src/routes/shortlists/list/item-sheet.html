<kv-sheet [open]="!!item()" [heading]="item()?.title || t().listing" (openChange)="listingId.set(undefined)">
  <kv-chips-field [field]="status" [label]="t().status" [options]="statuses" />
  @for (each of voters(); track each.label) {
    <p class="small user-text">
      <span class="muted">{{ each.label }}:</span> {{ each.names }}
    </p>
  }
  @for (each of otherNotes(); track each.id) {
    <article class="note">
      <div class="stack">
        <p class="small">
          <b>{{ each.name }}</b>&ngsp;<span class="muted">{{ each.createdAt | ago }}</span>
        </p>
        <p class="user-text">{{ each.text }}</p>
        @if (each.photoIds.length > 0) {
          <kv-gallery private [photoIds]="each.photoIds" [label]="each.name" />
        }
      </div>
      @if (each.canDelete) {
        <button class="icon-btn" [attr.aria-label]="t().delete + ': ' + each.name" (click)="deleteNote(each)">
          <ion-icon aria-hidden="true" class="muted" [icon]="trashIcon" />
        </button>
      }
    </article>
  }
  <kv-text-field
    [field]="note"
    [label]="t().myNote"
    [hint]="list.read.value()?.link?.includeNotes ? t().seenByLink : t().seenByMembers"
    [rows]="3"
    [maxLength]="noteLength"
  />
  <button slot="bar" class="btn danger" [attr.aria-label]="t().removeItem" (click)="remove()">{{ t().remove }}</button>
  <button slot="bar" class="btn primary" (click)="save()">{{ t().save }}</button>
</kv-sheet>
