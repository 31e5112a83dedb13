<h3>{{ t().checks }}</h3>
@for (row of rows(); track row.kind) {
  <label>
    <input
      type="checkbox"
      [attr.aria-keyshortcuts]="$index + 1"
      [checked]="row.isTicked"
      [disabled]="disabled()"
      (change)="toggle(row.kind)"
    />
    <span class="grow">{{ row.name | text }}</span>
    @if (row.keptAt; as at) {
      <span class="small" [class]="row.isOld ? 'text-waiting' : 'muted'">
        {{ at | date: 'day' }}{{ row.isOld ? ' · ' + t().old : '' }}
      </span>
    }
    <span class="muted small wide-only" aria-hidden="true">{{ $index + 1 }}</span>
  </label>
}
<p class="muted small">{{ t().checksHint }}</p>

<h3 class="evidence">{{ t().evidence }}</h3>
@for (file of review().evidence; track file.id) {
  <button type="button" [disabled]="opening.disabled()" (click)="open(file)">
    <ion-icon aria-hidden="true" [icon]="fileIcon" />
    <b>{{ kindNames[file.kind] | text }}</b>
    <span class="muted small truncate">{{ file.name }}</span>
  </button>
} @empty {
  <p class="muted small">{{ t().noEvidence }}</p>
}
