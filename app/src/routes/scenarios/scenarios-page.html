<kv-page back="/account" [heading]="t().title" [refresh]="scenarios.reload">
  <kv-read-state shape="rows" [read]="scenarios" />
  @if (scenarios.items().length > 0) {
    <ul class="card flush">
      @for (scenario of scenarios.items(); track scenario.id) {
        @let name = scenario.name || scenario.listingTitle;
        @let isChosen = chosen().includes(scenario.id);
        <li class="list-row">
          <label class="tick">
            <input
              #box
              type="checkbox"
              [checked]="isChosen"
              [disabled]="isFull() && !isChosen"
              (change)="choose(scenario.id, box.checked)"
            />
            <span class="visually-hidden">{{ t().compare }}: {{ name }}</span>
          </label>
          <a class="grow" routerLink="/calculator" [queryParams]="{ scenario: scenario.id }">
            <b class="clamped">{{ name }}</b>
            @let price = scenario.price | money;
            <p>
              <span class="fitted" [style.--letters]="price.length">{{ price }}</span> ·&nbsp;IRR&nbsp;{{
                scenario.result.irrPct | percent
              }}
            </p>
            <p class="small muted truncate">
              {{ scenario.createdAt | date }} · {{ scenario.areaM2 | area }}
              @if (scenario.name) {
                · {{ scenario.listingTitle }}
              }
            </p>
            @if (scenario.isOnSale === false) {
              <p class="small muted">{{ t().gone }}</p>
            }
          </a>
          <button
            type="button"
            class="icon-btn"
            [attr.aria-label]="t().delete + ': ' + name"
            [disabled]="deleting.disabled()"
            (click)="delete(scenario)"
          >
            <ion-icon aria-hidden="true" [icon]="icons.trashOutline" />
          </button>
        </li>
      }
    </ul>
    <kv-load-more [list]="scenarios" />
    @if (scenarios.items().length > 1) {
      <p class="small muted">{{ t().choose }}</p>
    }
  } @else if (scenarios.value()) {
    <kv-empty-state [icon]="icons.calculatorOutline" [heading]="t().none" [text]="t().advice">
      <a class="btn primary" routerLink="/search" [queryParams]="{ dealKind: 'sale' }">{{ t().find }}</a>
    </kv-empty-state>
  }
  @if (chosen().length > 1) {
    <a slot="bar" class="btn primary" routerLink="/compare" [queryParams]="{ scenarios: chosen().join() }"
      >{{ t().compare }} · {{ chosen().length }}</a
    >
  }
</kv-page>
