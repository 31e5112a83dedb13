<h3>{{ t().checks }}</h3>
@for (row of rows(); track row.kind) {
  <div class="tick">
    <label>
      <input
        type="checkbox"
        [attr.aria-keyshortcuts]="$index + 1"
        [checked]="row.isTicked"
        [disabled]="disabled()"
        (change)="toggle(row.kind)"
      />
      <span class="grow">
        {{ row.name | text }}
        @if (row.keptAt; as at) {
          <span class="when small" [class]="row.isOld ? 'text-waiting' : 'muted'">
            {{ at | date: 'day' }}{{ row.isOld ? ' · ' + t().old : '' }}
          </span>
        }
      </span>
      <span class="muted small wide-only" aria-hidden="true">{{ $index + 1 }}</span>
    </label>
    @if (row.isOld && !disabled()) {
      <button type="button" class="btn soft small" (click)="set(row.kind, true)">
        {{ t().renew }}<span class="visually-hidden">: {{ row.name | text }}</span>
      </button>
    }
  </div>
}
<p class="muted small">{{ review().evidence.length > 0 ? '' : t().noEvidence }} {{ t().checksHint }}</p>

@if (review().evidence.length > 0) {
  <h3>{{ t().evidence }}</h3>
  @for (file of review().evidence; track file.id) {
    <button type="button" class="file" aria-keyshortcuts="E" [attr.aria-busy]="opening.busy()" (click)="open(file)">
      <ion-icon aria-hidden="true" [icon]="fileIcon" />
      <span class="grow">
        <b>{{ kindNames[file.kind] | text }}</b>
        <span class="when muted small truncate">{{ file.createdAt | date: 'day' }} · {{ file.name }}</span>
      </span>
      @if (unread().includes(file)) {
        <span class="chip waiting">{{ t().newEvidence }}</span>
      }
    </button>
  }
}
