@if (hasFailed()) {
  <div class="notice" role="status">
    <span class="muted">{{ t().failed }}</span>
    <button type="button" class="btn small plain" (click)="hasFailed.set(false)">{{ common().retry }}</button>
  </div>
} @else {
  @defer (on viewport) {
    <kv-map inPage [label]="label()" [camera]="camera()" (tapped)="place($event)" (failed)="hasFailed.set(true)">
      @if (point(); as point) {
        @if (neighbours(); as near) {
          <ng-container [kvMapRings]="point" [radiiM]="near.radiiM" />
          @for (place of near.places; track place) {
            <kv-map-marker [point]="place">
              <span class="neighbour" aria-hidden="true" [title]="place.name"><ion-icon [icon]="near.icon" /></span>
            </kv-map-marker>
          }
        }
        <kv-map-marker raised anchor="bottom" [point]="point" [movable]="movable()" (dragged)="place($event)">
          <ion-icon class="pin" aria-hidden="true" [class.movable]="movable()" [icon]="pinIcon" />
        </kv-map-marker>
      }
    </kv-map>
  } @placeholder {
    <div></div>
  } @error {
    <div class="notice muted" role="status">{{ t().failed }}</div>
  }
  @if (approximate()) {
    <span class="chip waiting">{{ t().approximate }}</span>
  }
}
