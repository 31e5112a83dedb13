<h2>{{ t().heading }}</h2>
<p class="muted small">{{ t().hint }}</p>
@if (listingId() && evidence.failure()?.status) {
  <kv-read-state [read]="evidence" />
}
@for (item of evidence.value()?.items; track item.id) {
  <kv-document-row
    [name]="item.name"
    [note]="kindNames[item.kind] | text"
    [disabled]="writing.disabled()"
    (opened)="open(item)"
    (removed)="remove(item)"
  />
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
