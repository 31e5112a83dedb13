@let read = thread().lines;
<section #section tabindex="0" [attr.aria-label]="t().messages">
  <div class="lines">
    <ng-content select="[slot=start]" />
    <div class="lines" role="log">
      <kv-read-state [read]="read" shape="text" />
      @if (read.hasEarlier()) {
        <button type="button" class="btn plain" [disabled]="read.cannotLoadEarlier()" (click)="showEarlier()">
          {{ t().earlier }}
        </button>
      }
      @for (each of lines(); track each.line.id) {
        @if (each.newDay) {
          <p class="day">{{ each.newDay }}</p>
        }
        <kv-thread-line
          [line]="each.line"
          [setting]="setting()"
          [isOwn]="each.line.authorId === thread().userId()"
          (opened)="documentOpened.emit($event)"
        />
      }
    </div>
    @if (isBlank()) {
      <div class="invite">
        <p>{{ t().invite }}</p>
        @for (line of openingLines; track $index) {
          @let words = line | text;
          <button type="button" class="pill" (click)="thread().draft.change({ text: words })">{{ words }}</button>
        }
      </div>
    }
    <ng-content />
    <div #end class="end"></div>
  </div>
</section>
