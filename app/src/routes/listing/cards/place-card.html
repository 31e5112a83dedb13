<h2>{{ t().place }}</h2>
<p class="user-text">{{ address() }}</p>
@if (listing().district; as district) {
  <p class="muted">{{ district }}</p>
}
@if (listing().metroStation; as station) {
  <p class="muted">
    {{ t().metro }} {{ station }}
    @if (listing().metroMinutes; as minutes) {
      · {{ t().onFoot(minutes) }}
    }
    @if (stations().length > 0) {
      · {{ t().ownersWord }}
    }
  </p>
}
@if (stations().length > 0) {
  <ul class="stations" [attr.aria-label]="t().metro">
    @for (station of stations(); track station.name) {
      <li>
        <span class="metro-sign" aria-hidden="true">М</span>
        <span
          >{{ station.name }} <span class="muted">{{ t().aboutOnFoot(station.minutes) }}</span></span
        >
      </li>
    }
  </ul>
}
@if (point(); as point) {
  <div class="map screen-only" [class.tall]="around()">
    @defer (on viewport) {
      <kv-pin-map
        [point]="point"
        [label]="address()"
        [approximate]="listing().pointSource === 'town'"
        [neighbours]="neighbours()"
      />
    } @placeholder {
      <div></div>
    }
  </div>
}
@if (listing().pointSource === 'town') {
  <p class="muted small">{{ t().approximate }}</p>
}
@if (around(); as around) {
  <kv-surroundings [around]="around" [(chosen)]="chosen" />
}
