@let shown = around();
<table>
  <thead>
    <tr>
      <th scope="col">
        <h2>{{ t().around }}</h2>
      </th>
      @for (reach of reaches; track reach) {
        <th scope="col" class="muted small">{{ t().metres(reachM[reach]) }}</th>
      }
    </tr>
  </thead>
  <tbody>
    @for (place of shown.places; track place.kind) {
      <tr [class.chosen]="place.kind === chosen()">
        <th scope="row">
          @if (place.nearest.length > 0) {
            <button
              type="button"
              class="kind"
              data-repeats
              [title]="t().showOnMap"
              [attr.aria-pressed]="place.kind === chosen()"
              (click)="toggle(place.kind)"
            >
              <ion-icon aria-hidden="true" [icon]="icons[place.kind]" />{{ t()[place.kind] }}
            </button>
          } @else {
            <span class="kind"><ion-icon aria-hidden="true" [icon]="icons[place.kind]" />{{ t()[place.kind] }}</span>
          }
        </th>
        @for (reach of reaches; track reach) {
          @let count = place[reach];
          <td [class.absent]="count === null">{{ count === null ? t().noData : figure(count, reach) }}</td>
        }
      </tr>
    }
    @if (shown.residents; as residents) {
      <tr>
        <th scope="row">
          <span class="kind"><ion-icon aria-hidden="true" [icon]="icons.people" />{{ t().residents }}</span>
        </th>
        @for (reach of reaches; track reach) {
          @let count = residents[reach];
          <td [class.absent]="count === null">{{ count === null ? t().noData : '≈ ' + figure(count, reach) }}</td>
        }
      </tr>
    }
  </tbody>
</table>
<p class="user-text" role="status">
  @if (nearest(); as nearest) {
    <span class="muted">{{ t().nearest }}:</span> {{ nearest }}
  }
</p>
<p class="muted small">
  @if (isCutOff()) {
    {{ t().cutOff }}
  }
  @if (shown.residents) {
    {{ t().residentsMethod }}
  }
  {{ t().source }}{{ shown.dataDate ? ', ' + t().dataOf + ' ' + (shown.dataDate | date: 'dayYear') : '' }}
</p>
