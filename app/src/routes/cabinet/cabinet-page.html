@let showsList = isWide() || section() === 'listings';
@let progress = list.progress();
<kv-page
  [heading]="t().title"
  back="/account"
  width="wide"
  [refresh]="list.read.reload"
  [endless]="showsList && list.offers().length > 0"
>
  <a slot="actions" class="btn small" routerLink="/import">{{ t().import }}</a>
  <a slot="actions" class="icon-btn" routerLink="/submissions/new" [attr.aria-label]="t().add">
    <ion-icon aria-hidden="true" [icon]="addIcon" />
  </a>
  @if (!isWide()) {
    <div slot="header" class="segments" role="group" [attr.aria-label]="t().sections">
      @for (each of sections; track each) {
        <button [attr.aria-pressed]="section() === each" (click)="section.set(each)">{{ t()[each] }}</button>
      }
    </div>
  }

  <div class="split">
    @if (showsList) {
      <kv-cabinet-listings />
    }
    @if (!showsList || isWide()) {
      <div class="stack">
        @if (isWide() || section() === 'statistics') {
          <kv-interest-chart class="card" />
        }
        @if (isWide() || section() === 'requests') {
          <kv-incoming-requests />
        }
      </div>
    }
  </div>

  @if (progress !== undefined) {
    <kv-progress-bar slot="bar" [share]="progress" [label]="t().working" />
  }
  @for (offer of showsList && progress === undefined ? list.offers() : []; track offer.action) {
    <button
      slot="bar"
      class="btn"
      [class.primary]="offer.action === 'submit'"
      [class.danger]="offer.action === 'archive' || offer.action === 'delete'"
      [disabled]="list.write.disabled()"
      (click)="list.act(offer.action, offer.ids)"
    >
      {{ actionNames[offer.action] | text }} · {{ offer.ids.length | number }}
    </button>
  }
</kv-page>
