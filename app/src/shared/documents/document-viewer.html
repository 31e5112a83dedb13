@let pages = document().pages;
<div class="head">
  <h2 class="grow truncate">{{ document().name }}</h2>
  <button
    type="button"
    class="icon-btn"
    [attr.aria-label]="t().zoom"
    [attr.aria-pressed]="isZoomed()"
    (click)="toggleZoom()"
  >
    <svg aria-hidden="true" viewBox="0 0 24 24">
      <circle cx="10.5" cy="10.5" r="7.5" />
      <path d="M16 16l5 5M7.5 10.5h6" />
      @if (!isZoomed()) {
        <path d="M10.5 7.5v6" />
      }
    </svg>
  </button>
  <button type="button" class="icon-btn" [attr.aria-label]="t().download" (click)="document().download()">
    <ion-icon aria-hidden="true" [icon]="icons.downloadOutline" />
  </button>
  <button type="button" class="icon-btn" [attr.aria-label]="t().close" (click)="document().close()">
    <ion-icon aria-hidden="true" [icon]="icons.closeOutline" />
  </button>
</div>

<section #reading class="reading" tabindex="0" [attr.aria-label]="t().pages">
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
  <div #sheets class="stack pages" [class.zoomed]="isZoomed()" (dblclick)="toggleZoom($event)">
    @for (page of pages.items(); track page.url) {
      @let caption = t().page($index + 1, pages.count());
      <figure>
        @if (pages.count() > 1) {
          <figcaption class="muted small">{{ caption }}</figcaption>
        }
        <img [src]="page.url" [alt]="page.words || caption" (error)="pages.moreFailed.set(true)" />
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
