<section #section tabindex="0" [attr.aria-label]="t().messages">
  <div class="lines" role="log">
    <kv-read-state [read]="thread" shape="text" />
    @if (thread.hasEarlier()) {
      <button type="button" class="btn plain" [disabled]="thread.cannotLoadEarlier()" (click)="showEarlier()">
        {{ t().earlier }}
      </button>
    }
    @for (each of lines(); track each.line.id) {
      @if (each.newDay) {
        <p class="day">{{ each.newDay }}</p>
      }
      <kv-thread-line [line]="each.line" [kind]="deal().kind" [offeredBy]="deal().listing.offeredBy" />
    }
    @if (invites()) {
      <div class="invite">
        <p>{{ t().invite }}</p>
        @for (line of openingLines; track $index) {
          @let words = line | text;
          <button type="button" class="pill" (click)="draft.change({ text: words })">{{ words }}</button>
        }
      </div>
    }
    <div #end class="end"></div>
  </div>
</section>
