<kv-curator-page [counts]="counts()" [refresh]="reports.reload">
  <div class="cluster">
    @for (each of statuses; track each) {
      <button type="button" class="pill" [attr.aria-pressed]="each === status()" (click)="status.set(each)">
        {{ t()[each] }}
      </button>
    }
  </div>

  <kv-read-state shape="rows" [read]="reports" />
  @for (report of reports.items(); track report.id) {
    <kv-report-card
      [report]="report"
      [disabled]="writing.disabled()"
      (resolved)="resolve(report)"
      (dismissed)="dismiss(report)"
      (reopened)="reopen(report)"
      (archived)="archive($event)"
      (accountOpened)="openAccountId.set($event)"
    />
  } @empty {
    @if (reports.value()) {
      <kv-empty-state [icon]="icon" [heading]="t().empty" [text]="t().emptyText" />
    }
  }
  <kv-load-more [list]="reports" />
</kv-curator-page>
<kv-account-sheet [(accountId)]="openAccountId" (changed)="reports.reload()" />
