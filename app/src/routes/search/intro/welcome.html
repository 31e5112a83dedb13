@if (isShown()) {
  <div class="search-intro">
    <p class="words">{{ t().promise }}</p>
    <button type="button" class="icon-btn" [attr.aria-label]="t().hideIntro" (click)="dismiss()">
      <ion-icon aria-hidden="true" [icon]="closeIcon" />
    </button>
    <div class="pills offers" role="group" [attr.aria-label]="t().whatAndWhere">
      @for (kind of dealKinds; track kind) {
        <button
          type="button"
          class="pill"
          [attr.aria-pressed]="state.filter().dealKind === kind"
          (click)="toggle('dealKind', kind)"
        >
          {{ kind === 'rent' ? t().toRent : t().toBuy }}
        </button>
      }
      @for (city of cities(); track city) {
        <button
          type="button"
          class="pill"
          [attr.aria-pressed]="state.filter().city === city"
          (click)="toggle('city', city)"
        >
          {{ city }}
        </button>
      }
    </div>
  </div>
}
