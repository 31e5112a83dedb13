<kv-sheet [heading]="t().title" [(open)]="open">
  <div>
    @for (sort of sorts(); track sort) {
      @let isCurrent = sort === current().sort;
      <div class="choice" [class.current]="isCurrent">
        <button
          type="button"
          class="name"
          [attr.aria-pressed]="isCurrent"
          [disabled]="sort === 'distance' && !origin()"
          (click)="choose(sort, isCurrent ? current().order : undefined)"
        >
          <ion-icon aria-hidden="true" [icon]="checkmark" />
          {{ names[sort].name | text }}
        </button>
        @if (isCurrent) {
          <div class="cluster">
            @for (order of orders(); track order) {
              <button
                type="button"
                class="pill"
                [attr.aria-pressed]="order === current().order"
                (click)="choose(sort, order)"
              >
                {{ names[sort][order] | text }}
              </button>
            }
          </div>
        }
      </div>
    }
  </div>
  @if (!origin()) {
    <kv-location-hint />
  }
</kv-sheet>
