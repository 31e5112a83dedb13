@let company = read.value();
<kv-page [heading]="t().company" back="/search" width="wide" [refresh]="refresh">
  @if (company) {
    <button slot="actions" type="button" class="icon-btn" [attr.aria-label]="t().share" (click)="share(company)">
      <ion-icon aria-hidden="true" [icon]="icons.shareOutline" />
    </button>
  }

  @if (company) {
    <section class="card">
      <h2 class="name user-text">{{ company.name }}</h2>
      <p class="cluster">
        <span class="muted">{{ t().inn }} {{ company.inn }}</span>
        <kv-verified-chip [company]="company" />
      </p>
      @if (company.registry; as entry) {
        <kv-registry-rows [entry]="entry" />
      }
      <p class="muted small">
        {{ t().since }} {{ company.createdAt | date: 'dayYear' }}<br />
        @if (company.verifiedAt) {
          {{ t().verifiedOn }} {{ company.verifiedAt | date: 'dayYear' }}
        } @else {
          {{ t().onlyClaimed }}
        }
      </p>
    </section>

    <kv-read-state shape="cards" [read]="listings" />
    @if (listings.items().length > 0) {
      <h2 class="section-title">{{ t().listings }} · {{ company.publishedCount | number }}</h2>
      <kv-company-listings [list]="listings" />
    } @else if (listings.value()) {
      <kv-empty-state [icon]="icons.businessOutline" [heading]="t().empty">
        <a class="btn primary" routerLink="/search">{{ t().toSearch }}</a>
      </kv-empty-state>
    }
  } @else {
    <kv-read-state [read]="read" />
  }
</kv-page>
