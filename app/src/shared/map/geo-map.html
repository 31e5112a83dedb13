<div #canvas class="canvas"></div>
<ng-content />
@if (opened()) {
  <div class="zoom">
    <button type="button" class="icon-btn" [attr.aria-label]="t().zoomIn" data-repeats (click)="zoomBy(1)">
      <ion-icon aria-hidden="true" [icon]="icons.add" />
    </button>
    <button type="button" class="icon-btn" [attr.aria-label]="t().zoomOut" data-repeats (click)="zoomBy(-1)">
      <ion-icon aria-hidden="true" [icon]="icons.remove" />
    </button>
  </div>
}
