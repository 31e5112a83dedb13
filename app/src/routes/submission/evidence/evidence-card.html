<h2>{{ t().heading }}</h2>
<p class="muted small">{{ t().hint }}</p>
@if (listingId() && evidence.failure()?.status) {
  <kv-read-state [read]="evidence" />
}
@for (item of evidence.value()?.items; track item.id) {
  <div class="document">
    <button type="button" class="list-row grow" [disabled]="writing.disabled()" (click)="open(item)">
      <ion-icon aria-hidden="true" [icon]="icons.documentTextOutline" />
      <span class="visually-hidden">{{ t().open }}:</span>
      <span class="grow">
        <b class="truncate">{{ item.name }}</b>
        <span class="muted small">{{ kindNames[item.kind] | text }}</span>
      </span>
    </button>
    <button
      type="button"
      class="icon-btn"
      [attr.aria-label]="t().remove + ': ' + item.name"
      [disabled]="writing.disabled()"
      (click)="remove(item)"
    >
      <ion-icon aria-hidden="true" [icon]="icons.trashOutline" />
    </button>
  </div>
}
@if (progress() !== null) {
  <progress [value]="progress()" [attr.aria-label]="t().uploading"></progress>
}
<div class="cluster">
  @for (kind of kinds; track kind) {
    <button type="button" class="btn soft small" [disabled]="writing.disabled()" (click)="attach(kind)">
      <ion-icon aria-hidden="true" [icon]="icons.add" />
      <span class="visually-hidden">{{ t().attach }}:</span>
      {{ kindNames[kind] | text }}
    </button>
  }
</div>
