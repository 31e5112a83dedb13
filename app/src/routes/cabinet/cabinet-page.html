@let showsList = drawnSection() === 'listings';
@let progress = list.progress();
@let isChoosing = showsList && progress === undefined;
<kv-page
  [heading]="t().title"
  back="/account"
  width="full"
  [fill]="isWide() && showsList"
  [refresh]="list.read.reload"
  [endless]="showsList && list.offers().length > 0"
>
  @if (isWide()) {
    <div slot="actions"><ng-container *ngTemplateOutlet="segments" /></div>
  }
  @if (team.isSupplier()) {
    <a slot="actions" class="btn small" routerLink="/import">{{ t().import }}</a>
  }
  <a slot="actions" class="icon-btn" routerLink="/submissions/new" [attr.aria-label]="t().add">
    <ion-icon aria-hidden="true" [icon]="addIcon" />
  </a>
  @if (!isWide()) {
    <div slot="header"><ng-container *ngTemplateOutlet="segments" /></div>
  }

  @if (showsList) {
    <kv-cabinet-listings />
  } @else if (drawnSection() === 'statistics') {
    <kv-interest-chart class="card column" />
  } @else {
    <kv-incoming-requests class="column" />
  }

  @if (progress !== undefined) {
    <kv-progress-bar slot="bar" [share]="progress" [label]="t().working" />
  }
  @if (isChoosing && repriceable().length > 0) {
    <button slot="bar" class="btn" [disabled]="list.write.disabled()" (click)="repriced.set(repriceable())">
      {{ t().changePrices }} · {{ repriceable().length | number }}
    </button>
  }
  @if (isChoosing && team.assignable().length > 0) {
    <button slot="bar" class="btn" [disabled]="list.write.disabled()" (click)="team.assign(team.assignable())">
      {{ team.t().assign }} · {{ team.assignable().length | number }}
    </button>
  }
  @if (isChoosing && team.movable().length > 0) {
    <button slot="bar" class="btn" [disabled]="list.write.disabled()" (click)="team.moveIn(team.movable())">
      {{ team.t().moveIn }} · {{ team.movable().length | number }}
    </button>
  }
  @for (offer of isChoosing ? list.offers() : []; track offer.action) {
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
<kv-repricing-sheet [(listings)]="repriced" />

<ng-template #segments>
  <div class="segments" role="group" [attr.aria-label]="t().sections">
    @for (each of sections; track each) {
      <button [attr.aria-pressed]="section() === each" (click)="section.set(each)">{{ t()[each] }}</button>
    }
  </div>
</ng-template>
