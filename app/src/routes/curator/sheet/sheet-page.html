<kv-page back="/curator" width="full" [heading]="t().heading" [refresh]="sheet.reload" [endless]="items().length > 0">
  @if (filter.isOn()) {
    <p slot="header" class="muted small user-text">
      {{ filter.supplier()?.name }} {{ filter.q() && '«' + filter.q() + '»' }}
    </p>
  }
  <kv-refused-list [(refused)]="refused" />
  <kv-read-state [read]="sheet" />
  @if (sheet.value(); as shown) {
    @if (items().length > 0) {
      <p class="muted">{{ t().intro }}</p>
      <div class="card-grid">
        @for (item of items(); track item.listing.id) {
          <kv-sheet-card [item]="item" [ticked]="chosen().includes(item)" (toggled)="toggle(item)" />
        }
      </div>
    } @else {
      <kv-empty-state [icon]="doneIcon" [heading]="t().empty">
        <a class="btn" routerLink="/curator">{{ t().toQueue }}</a>
      </kv-empty-state>
    }
    @if (shown.setAside.length > 0) {
      <h2 class="section-title">{{ t().setAside(shown.setAside.length) }}</h2>
      <div class="card flush">
        @for (each of shown.setAside; track each.id) {
          <a class="list-row" [routerLink]="['/curator/submissions', each.id]">
            <span class="grow user-text">{{ each.title }}</span>
            @for (reason of reasonsOf(each); track reason) {
              <span class="chip waiting">{{ t()[reason] }}</span>
            }
          </a>
        }
      </div>
    }
  }

  @if (sheet.value()?.nextCursor) {
    <button slot="bar" class="btn" [disabled]="writing.busy()" (click)="turn()">{{ t().nextSheet }}</button>
  }
  @if (items().length > 0) {
    <button slot="bar" class="btn primary" [disabled]="writing.disabled() || chosen().length === 0" (click)="approve()">
      {{ t().approve }} · {{ chosen().length }}
    </button>
  }
</kv-page>
