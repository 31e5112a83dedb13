@let latest = entry()?.document;
@let reviewable = deal().actions.includes('reviewDocuments') ? latest : undefined;
<kv-sheet [(open)]="isOpen" [heading]="words.itemNames[item()] | text">
  <p>{{ words.itemHints[item()] | text }}</p>
  @if (entry(); as entry) {
    <p class="small muted">
      {{ t().owedBy }} {{ words.partyName(entry.owedBy, deal().kind, deal().listing.offeredBy) | text | lowercase }}.
      {{ t().formats }}
    </p>
  }
  @for (document of versions(); track document.id) {
    @let status = words.documentStatuses[document.status];
    <div class="card version">
      <div class="row">
        <kv-file-button
          class="grow"
          [name]="document.name"
          [bytes]="document.bytes"
          (opened)="room.openDocument(document.id)"
        />
        @let isLatest = document.version === latest?.version;
        @if (isLatest || document.status !== 'uploaded') {
          <span class="chip" [class]="status.tone">{{ status | text }}</span>
        }
      </div>
      <p class="small muted">{{ t().version }} {{ document.version }} · {{ document.createdAt | date: 'dayTime' }}</p>
      @if (versions()[$index + 1]?.version !== document.version && document.reason; as reason) {
        <p class="user-text text-danger">{{ reason }}</p>
      }
    </div>
    @if (document === latest && canUpload()) {
      <button type="button" class="btn soft small" [disabled]="room.cannotUpload()" (click)="upload(true)">
        {{ t().add }}
      </button>
    }
  }
  <kv-load-more [list]="history" />
  @if (room.uploadProgress() !== undefined) {
    <progress [attr.aria-label]="t().uploading" [value]="room.uploadProgress()" style="width: 100%"></progress>
  }

  @if (reviewable && entry()?.status !== 'returned') {
    <button slot="bar" type="button" class="btn soft" [disabled]="room.disabled()" (click)="sendBack(reviewable.id)">
      {{ t().return }}
    </button>
  }
  @if (reviewable && unread(); as unread) {
    <button
      slot="bar"
      type="button"
      class="btn primary"
      [disabled]="room.disabled()"
      (click)="room.openDocument(unread.id)"
    >
      {{ t().open }}
    </button>
  }
  @if (reviewable && !unread() && entry()?.status !== 'accepted') {
    <button slot="bar" type="button" class="btn primary" [disabled]="room.disabled()" (click)="accept(reviewable.id)">
      {{ t().accept }}
    </button>
  }
  @if (canUpload()) {
    <button
      slot="bar"
      type="button"
      class="btn"
      [class.primary]="!latest || (latest.status === 'returned' && !reviewable)"
      [disabled]="room.cannotUpload()"
      (click)="upload()"
    >
      {{ latest ? t().uploadAgain : t().upload }}
    </button>
  }
</kv-sheet>
