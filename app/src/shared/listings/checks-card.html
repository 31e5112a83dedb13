<h2>
  @if (isVerified()) {
    <ion-icon class="text-done" aria-hidden="true" [icon]="icons.shieldCheckmark" />
  }
  {{ t().heading }}
</h2>
@for (check of made(); track check.name) {
  <div class="row">
    <span class="name">
      <ion-icon
        aria-hidden="true"
        [class]="check.isOld ? 'text-waiting' : 'text-done'"
        [icon]="check.isOld ? icons.timeOutline : icons.checkmark"
      />
      {{ check.name | text }}
    </span>
    <span class="when small muted">
      <time [attr.datetime]="check.at">{{ check.at | date: 'day' }}</time>
      @if (check.isOld) {
        <span class="text-waiting">{{ t().old }}</span>
      }
    </span>
  </div>
} @empty {
  <p>{{ t().readOnly }}</p>
}
<kv-left-out [label]="t().notChecked" [names]="missing()" />
