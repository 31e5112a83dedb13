<kv-sheet [heading]="t().title" [(open)]="open">
  <div>
    @for (sort of sorts; track sort) {
      @let isCurrent = sort === current().sort;
      <div class="choice" [class.current]="isCurrent">
        <button
          type="button"
          class="name grow"
          [attr.aria-pressed]="isCurrent"
          [disabled]="sort === 'distance' && !position()"
          (click)="choose(sort, isCurrent ? current().order : undefined)"
        >
          <ion-icon aria-hidden="true" [icon]="icons.checkmark" />
          {{ names[sort].name | text }}
        </button>
        @if (isCurrent) {
          <button type="button" class="btn small plain" (click)="choose(sort, reverse())">
            <ion-icon aria-hidden="true" [icon]="icons.swapVertical" />{{ names[sort][reverse()] | text }}
          </button>
        }
      </div>
    }
  </div>
  @if (!position()) {
    <kv-location-hint />
  }
</kv-sheet>
