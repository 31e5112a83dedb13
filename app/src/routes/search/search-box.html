<div class="box">
  <ion-icon aria-hidden="true" [icon]="icons.search" />
  <input
    #box
    class="control"
    type="text"
    inputmode="search"
    enterkeyhint="search"
    maxlength="200"
    spellcheck="false"
    [kvSuggestions]="list"
    [attr.aria-label]="t().title"
    [placeholder]="t().searchBox"
    [value]="phrase.typed()"
    (input)="phrase.type(box.value)"
    (focus)="begin()"
    (blur)="isFocused.set(false)"
    (keyup.enter)="finish()"
  />
  @if (phrase.typed()) {
    <button type="button" class="icon-btn" [attr.aria-label]="t().clear" (click)="phrase.type(''); box.focus()">
      <ion-icon aria-hidden="true" [icon]="icons.closeCircle" />
    </button>
  }
</div>
<kv-suggestion-list #list [label]="t().suggestions" [items]="options()" (picked)="choose($event)" />
<div aria-live="polite">
  @if (phrase.offer(); as offer) {
    @if (!isFocused()) {
      <p class="remark small">
        {{ describeReading(offer, language()) }}
        <button type="button" class="btn small plain" (click)="phrase.finish()">{{ t().apply }}</button>
      </p>
    }
  } @else if (phrase.applied(); as applied) {
    @if (remarksOn(applied.reading, language()); as remarks) {
      <p class="remark small">
        {{ remarks }}
        @if (applied.reading.mended) {
          <button
            type="button"
            class="btn small plain"
            (click)="phrase.searchAsTyped(applied.reading.phrase, applied.before)"
          >
            {{ t().asTyped }}
          </button>
        }
      </p>
    }
  }
</div>
