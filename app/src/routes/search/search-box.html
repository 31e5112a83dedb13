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
    [kvSuggestions]="places"
    [attr.aria-label]="t().title"
    [placeholder]="t().searchBox"
    [value]="typed()"
    (input)="type(box.value)"
    (focus)="isFocused.set(true)"
    (blur)="isFocused.set(false)"
    (keyup.enter)="finish()"
  />
  @if (typed()) {
    <button type="button" class="icon-btn" [attr.aria-label]="t().clear" (click)="type(''); box.focus()">
      <ion-icon aria-hidden="true" [icon]="icons.closeCircle" />
    </button>
  }
</div>
<kv-suggestion-list #places [label]="t().suggestions" [items]="suggestions()" (picked)="goTo($event.filter)" />
