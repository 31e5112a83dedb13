@if (camera(); as camera) {
  <kv-map
    [label]="t().label"
    [camera]="camera"
    [footprints]="footprints()"
    (moved)="follow($event)"
    (tapped)="chosen.set(undefined)"
    (failed)="failed.emit()"
  >
    @if (position(); as position) {
      <kv-map-marker [point]="position"><div class="here" role="img" [attr.aria-label]="t().here"></div></kv-map-marker>
    }
    @for (mark of shown(); track keyOf(mark)) {
      <kv-map-mark [mark]="mark" [chosen]="keyOf(mark) === keyOf(chosen())" (opened)="openMark(mark)" />
    }
    <kv-drawn-area [polygon]="polygon()" [(isDrawing)]="isDrawing" (drawn)="searchWithin($event)" />
  </kv-map>
}

@if (isDrawing()) {
  <div class="note hint" role="status">{{ t().drawHint }}</div>
} @else if (marks.failure()) {
  <div class="note" role="alert">
    {{ t().pinsFailed }}
    <button type="button" class="btn small plain" (click)="marks.reload()">{{ common().retry }}</button>
  </div>
} @else if (marks.value()?.total === 0) {
  <div class="note" role="status">
    {{ t().empty }}
    @if (state.filter().bbox) {
      <button type="button" class="btn small plain" (click)="state.drop('bbox')">{{ t().showAll }}</button>
    }
  </div>
} @else if (!isWide() && !marks.isOutdated() && marks.value(); as view) {
  <div class="note" role="status">{{ t().inView(view.total) }}</div>
}

@if (!isDrawing() && chosen(); as mark) {
  <kv-map-cards [class.above]="isChosenLow()" [mark]="mark" [filter]="matching()" (closed)="chosen.set(undefined)" />
}
