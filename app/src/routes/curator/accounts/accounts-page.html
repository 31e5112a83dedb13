<kv-curator-page [counts]="counts()" [refresh]="accounts.reload">
  <form class="card stack" novalidate (submit)="find($event)">
    <kv-text-field type="email" autocomplete="off" [field]="form.fields.email" [label]="t().findLabel" />
    <button type="submit" class="btn soft">{{ t().find }}</button>
  </form>

  <kv-read-state shape="rows" [read]="accounts" />
  @if (accounts.items().length > 0) {
    <h2 class="section-title">{{ sought() ? t().account : t().suspendedList }}</h2>
    <div class="card flush">
      @for (account of accounts.items(); track account.id) {
        <kv-account-row [account]="account" (opened)="openAccountId.set($event)" />
      }
    </div>
    <kv-load-more [list]="accounts" />
  } @else if (accounts.value()) {
    <kv-empty-state
      [icon]="icon"
      [heading]="sought() ? t().notFound : t().noneSuspended"
      [text]="sought() ? t().notFoundText : t().noneSuspendedText"
    />
  }
</kv-curator-page>
<kv-account-sheet [(accountId)]="openAccountId" (changed)="accounts.reload()" />
