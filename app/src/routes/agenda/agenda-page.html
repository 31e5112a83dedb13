<kv-page [heading]="t().agenda" back="/inbox" width="wide" [refresh]="agenda.reload">
  @if (shown()) {
    <button
      slot="actions"
      type="button"
      class="icon-btn"
      [attr.aria-label]="t().allToCalendar"
      [title]="t().allToCalendar"
      [disabled]="downloading.disabled()"
      (click)="downloadAll()"
    >
      <ion-icon aria-hidden="true" [icon]="icons.downloadOutline" />
    </button>
  }
  @if (shown(); as shown) {
    <div slot="header" class="pills" role="group" [attr.aria-label]="t().days">
      @for (each of days(); track each.date) {
        <button type="button" class="pill" [attr.aria-pressed]="each === shown" (click)="picked.set(each.date)">
          {{ each.name }} · {{ each.entries.length }}
        </button>
      }
    </div>
  }

  @for (note of unsent(); track note) {
    <a class="card waiting" [routerLink]="['/agenda/checklist', note.draft().listingId]">
      <span
        ><b>{{ t().unsent }}:</b> {{ note.draft().title }}</span
      >
    </a>
  }
  <kv-read-state [read]="agenda" shape="rows" />
  @if (shown(); as shown) {
    <div class="day">
      @if (stops().length && !hasMapFailed()) {
        <div class="map">
          @defer (on viewport) {
            <kv-map inPage [label]="t().map" [camera]="camera()" (failed)="hasMapFailed.set(true)">
              @for (stop of stops(); track stop.number) {
                <kv-map-marker [point]="stop.point"
                  ><span class="stop">{{ stop.number }}</span></kv-map-marker
                >
              }
            </kv-map>
          } @placeholder {
            <div></div>
          } @error {
            <div></div>
          }
        </div>
      }
      <ol class="stack">
        @for (entry of shown.entries; track entry.id) {
          <li>
            <kv-engagement-card [entry]="entry"
              ><span class="stop" aria-hidden="true">{{ $index + 1 }}</span></kv-engagement-card
            >
          </li>
        }
      </ol>
    </div>
  } @else if (agenda.value()) {
    <kv-empty-state [icon]="icons.calendarOutline" [heading]="t().empty" [text]="t().emptyHint">
      <a class="btn primary" routerLink="/conversations">{{ t().conversations }}</a>
    </kv-empty-state>
  }
</kv-page>
