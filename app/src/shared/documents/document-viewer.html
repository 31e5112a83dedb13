@let pages = document().pages;
<div class="head">
  <h2 class="grow truncate">{{ document().name }}</h2>
  <button
    type="button"
    class="icon-btn"
    [attr.aria-label]="t().zoom"
    [attr.aria-pressed]="isZoomed()"
    (click)="isZoomed.set(!isZoomed())"
  >
    <ion-icon aria-hidden="true" [icon]="icons.searchOutline" />
  </button>
  <button type="button" class="icon-btn" [attr.aria-label]="t().download" (click)="document().download()">
    <ion-icon aria-hidden="true" [icon]="icons.downloadOutline" />
  </button>
  <button type="button" class="icon-btn" [attr.aria-label]="t().close" (click)="document().close()">
    <ion-icon aria-hidden="true" [icon]="icons.closeOutline" />
  </button>
</div>

<section class="reading" tabindex="0" [attr.aria-label]="t().pages">
  @if (document().facts.length > 0) {
    <div class="card facts">
      <h3>{{ t().compare }}</h3>
      @for (fact of document().facts; track fact.label) {
        <div>
          <p class="muted small">{{ fact.label }}</p>
          <p class="user-text">{{ fact.value }}</p>
        </div>
      }
    </div>
  }
  <div class="stack pages" [class.zoomed]="isZoomed()">
    @for (page of pages.items(); track page.url) {
      @let caption = t().page($index + 1, pages.count());
      <figure>
        <img [src]="page.url" [alt]="page.words || caption" (error)="pages.moreFailed.set(true)" />
        @if (pages.count() > 1) {
          <figcaption class="muted small">{{ caption }}</figcaption>
        }
      </figure>
    }
    @if (pages.moreFailed()) {
      <div class="card waiting" role="alert">
        <p>{{ t().failed }}</p>
        <button type="button" class="btn primary" (click)="document().download()">{{ t().download }}</button>
      </div>
    } @else if (pages.loading()) {
      <kv-skeleton shape="text" />
    }
    <kv-load-more [list]="pages" />
  </div>
</section>
