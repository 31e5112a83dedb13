<div #canvas class="canvas"></div>
<ng-content />
@if (opened()) {
  @if (openFreeMap.isOn()) {
    <button type="button" class="btn small streets" (click)="openFreeMap.turn(false)">{{ t().streetsOff }}</button>
  } @else if (openFreeMap.isOffered() && lacksStreets()) {
    <button type="button" class="btn small streets" (click)="openFreeMap.turn(true)">
      {{ openFreeMap.hasFailed() ? t().streetsFailed : t().streetsOn }}
    </button>
  }
  <div class="zoom">
    <button type="button" class="icon-btn" [attr.aria-label]="t().zoomIn" data-repeats (click)="zoomBy(1)">
      <ion-icon aria-hidden="true" [icon]="icons.add" />
    </button>
    <button type="button" class="icon-btn" [attr.aria-label]="t().zoomOut" data-repeats (click)="zoomBy(-1)">
      <ion-icon aria-hidden="true" [icon]="icons.remove" />
    </button>
  </div>
}
