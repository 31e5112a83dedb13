<kv-page [heading]="t().title" [back]="screens.submission(listingId())" width="narrow">
  <kv-read-state [read]="saved" shape="rows" />
  @if (saved.value()) {
    <p class="small muted">{{ t().hint }} {{ t().clock(zoneName()) }}</p>
    <div class="card flush">
      @for (day of days(); track day.weekday) {
        <div class="list-row">
          <button
            type="button"
            class="pill day"
            [attr.aria-pressed]="day.spans.length > 0"
            [title]="day.name"
            (click)="toggle(day.weekday)"
          >
            {{ day.short }}
          </button>
          <div class="grow stack">
            @for (span of day.spans; track $index) {
              <div class="span">
                <select
                  #from
                  class="control"
                  [attr.aria-label]="day.name + ', ' + t().from"
                  (change)="move(span, 'from', from.value)"
                >
                  @for (time of starts; track time) {
                    <option [selected]="time === span.from">{{ time }}</option>
                  }
                </select>
                <select
                  #to
                  class="control"
                  [attr.aria-label]="day.name + ', ' + t().to"
                  (change)="move(span, 'to', to.value)"
                >
                  @for (time of ends; track time) {
                    <option [selected]="time === span.to" [disabled]="time <= span.from">{{ time }}</option>
                  }
                </select>
                @if ($first) {
                  <button
                    type="button"
                    class="icon-btn"
                    [attr.aria-label]="day.name + ': ' + t().more"
                    [disabled]="!day.next"
                    (click)="day.next && add(day.next)"
                  >
                    <ion-icon aria-hidden="true" [icon]="icons.add" />
                  </button>
                } @else {
                  <button type="button" class="icon-btn" [attr.aria-label]="t().remove" (click)="remove(span)">
                    <ion-icon aria-hidden="true" [icon]="icons.closeOutline" />
                  </button>
                }
              </div>
            } @empty {
              <span class="muted">{{ t().closed }}</span>
            }
          </div>
        </div>
      }
    </div>
  }
  <button
    slot="bar"
    type="button"
    class="btn primary"
    [disabled]="!saved.value() || saving.disabled()"
    (click)="save()"
  >
    {{ t().save }}
  </button>
</kv-page>
