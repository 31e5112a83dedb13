@let isCurator = deal().party === 'curator';
@if (appointment(); as appointment) {
  <h2>{{ t()[purpose()] }} {{ time(appointment.startsAt) }}</h2>
  <p class="small muted user-text">{{ appointment.place }} · {{ proposer(appointment) }}</p>
  <div class="cluster">
    @for (chip of chips(appointment); track chip.text) {
      <span class="chip" [class]="chip.tone">{{ chip.text }}</span>
    }
    @if (purpose() === 'signing' && deal().clashesAt[0]; as clash) {
      <span class="chip danger">{{ t().clash(time(clash)) }}</span>
    }
  </div>
  @if (appointment.actions.includes('accept') && deal().actions.includes('accept')) {
    <p class="small muted">{{ t().acceptsRequest }}</p>
  }
  <div class="buttons">
    <button type="button" class="btn soft" [disabled]="room.disabled()" (click)="propose()">{{ t().another }}</button>
    @if (appointment.actions.includes('accept')) {
      <button
        type="button"
        class="btn"
        [class.primary]="!isCurator"
        [disabled]="room.disabled()"
        (click)="answer(appointment, 'accept')"
      >
        {{ isCurator ? t().acceptForThem : t().accept }}
      </button>
    }
    @if (appointment.actions.includes('confirm')) {
      <button type="button" class="btn primary" [disabled]="room.disabled()" (click)="confirm(appointment)">
        {{ t().confirm }}
      </button>
    }
    @if (appointment.confirmedByCurator) {
      <button type="button" class="btn soft" [disabled]="room.disabled()" (click)="room.download('calendar')">
        {{ t().calendar }}
      </button>
      @if (deal().actions.includes('sign')) {
        <kv-advance-button [deal]="deal()" step="sign" />
      }
    }
    @if (purpose() === 'viewing' && appointment.status === 'accepted') {
      <button
        type="button"
        class="btn soft"
        [disabled]="room.disabled()"
        (click)="room.downloadViewing(appointment.id)"
      >
        {{ t().calendar }}
      </button>
    }
    @if (appointment.actions.includes('decline')) {
      <button type="button" class="btn plain" [disabled]="room.disabled()" (click)="answer(appointment, 'decline')">
        {{ t().decline }}
      </button>
    }
  </div>
} @else {
  <h2>{{ t().signing }}</h2>
  <p class="small muted">{{ t().noneYet }}</p>
  <div class="buttons">
    <button type="button" class="btn soft" [disabled]="room.disabled()" (click)="propose()">{{ t().propose }}</button>
  </div>
}
