@if (camera(); as camera) {
  <kv-map
    [label]="t().label"
    [camera]="camera"
    (moved)="follow($event)"
    (tapped)="chosen.set(undefined)"
    (failed)="failed.emit()"
  >
    @if (position(); as position) {
      <kv-map-marker [point]="position"><div class="here" role="img" [attr.aria-label]="t().here"></div></kv-map-marker>
    }
    @for (cluster of marks.value()?.clusters; track cluster.bbox.join()) {
      <kv-map-marker [point]="cluster" [raised]="isLit(cluster)">
        <button
          type="button"
          class="cluster-mark"
          [class.lit]="isLit(cluster)"
          [attr.aria-label]="search().found(cluster.count)"
          (click)="openCluster(cluster)"
        >
          <span>{{ cluster.count < 10000 ? cluster.count : shortMoney(cluster.count) }}</span>
        </button>
      </kv-map-marker>
    }
    @for (pin of marks.value()?.pins; track pin.id) {
      <kv-map-marker [point]="pin" [raised]="isLit(pin)">
        <button
          type="button"
          class="price-mark"
          [class.lit]="isLit(pin)"
          (click)="chosen.set(pin)"
          (mouseenter)="state.highlighted.set(pin)"
          (mouseleave)="state.highlighted.set(undefined)"
        >
          <span>{{ shortMoney(pin.price) }}{{ pin.dealKind === 'rent' ? t().perMonth : '' }}</span>
        </button>
      </kv-map-marker>
    }
  </kv-map>
}

@if (marks.failure()) {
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
}

@if (chosen(); as mark) {
  <kv-map-cards [mark]="mark" [filter]="matching()" (closed)="chosen.set(undefined)" />
}
