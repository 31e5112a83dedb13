<div class="header">
  <kv-freshness-banner />
  <div class="title-row column" [class.bare]="hideHeading() && !back()">
    @if (back(); as fallback) {
      <button type="button" class="icon-btn back" [attr.aria-label]="t().back" (click)="navigation.goBack(fallback)">
        <ion-icon aria-hidden="true" [icon]="backIcon" />
      </button>
    }
    <h1 class="clamped" tabindex="-1" [class.visually-hidden]="hideHeading()">{{ heading() }}</h1>
    <div class="actions"><ng-content select="[slot=actions]" /></div>
  </div>
  <div class="below-title column"><ng-content select="[slot=header]" /></div>
  @if (endless()) {
    <button type="button" class="btn dark skip" (click)="bar.focus()">{{ t().skipList }}</button>
  }
</div>

<ion-content [scrollY]="!fill()">
  <div [class]="fill() ? 'fill' : 'body column'"><ng-content /></div>
</ion-content>
@if (refresh(); as refresh) {
  @defer (on idle) {
    <kv-pull-to-refresh [refresh]="refresh" />
  }
}

<div #bar class="bar" tabindex="-1">
  <div class="bar-row column"><ng-content select="[slot=bar]" /></div>
</div>
