<kv-page [heading]="t().heading" back="/cabinet" [refresh]="read.reload">
  <kv-read-state shape="text" [read]="read" />
  @if (report(); as report) {
    @let listing = report.listing;
    <article class="card paper">
      <p class="row muted small">
        <span><span class="logo"></span> {{ t().appName }} · {{ t().heading }}</span>
        <span>{{ report.days[0]?.day | date }} – {{ report.days.at(-1)?.day | date: 'dayYear' }}</span>
      </p>
      <div class="subject">
        @if (listing.photos[0]; as photoId) {
          <kv-photo private [photoId]="photoId" />
        }
        <div class="grow">
          <h2 class="clamped">
            <a [routerLink]="screens.submission(listing.id)">{{ listing.title || t().untitled }}</a>
          </h2>
          <p>{{ report.summary }}</p>
          <p class="muted clamped">{{ report.headline.address }}</p>
          <p class="price">
            <span class="fitted" [style.--letters]="report.headline.price.length">{{ report.headline.price }}</span>
          </p>
          <p class="cluster small muted">
            <kv-status-chip [status]="listing.status" />
            @if (listing.publishedAt; as publishedAt) {
              {{ t().published(publishedAt | date: 'dayYear') }}
            }
          </p>
        </div>
      </div>

      <section>
        <h3>{{ t().interest }}</h3>
        <dl class="totals">
          @for (total of report.totals; track $index) {
            <div>
              <dt class="muted small">{{ total.name }}</dt>
              <dd class="price">{{ total.count | number }}</dd>
            </div>
          }
        </dl>
        @if (report.mostViews > 0) {
          <figure>
            <div class="bars">
              @for (day of report.days; track day.day) {
                <span [style.height.%]="(100 * day.views) / report.mostViews"></span>
              }
            </div>
            <figcaption class="muted small">{{ t().viewsByDay(report.mostViews) }}</figcaption>
          </figure>
        }
        @if (report.bestOffer !== null) {
          <p class="row">
            <span>{{ t().bestOffer }}</span><b>{{ report.bestOffer | price: listing.dealKind }}</b>
          </p>
        }
        <p class="row">
          <span>{{ t().openDeals }}</span><b>{{ report.openDealCount | number }}</b>
        </p>
      </section>

      <section>
        <h3>{{ t().market }}</h3>
        <p class="row">
          <span>{{ t().own }}</span><b>{{ listing.pricePerM2 | pricePerM2 }} {{ report.againstMedian }}</b>
        </p>
        @if (report.similar; as similar) {
          <p class="row">
            <span>{{ t().median }}</span><b>{{ similar.pricePerM2.median | pricePerM2 }}</b>
          </p>
          <p class="row">
            <span>{{ t().middle }}</span>
            <b>{{ similar.pricePerM2.lower | money }} – {{ similar.pricePerM2.upper | pricePerM2 }}</b>
          </p>
          <p class="muted small">{{ t().similar(similar.count, similar.radiusKm | number) }}</p>
        } @else {
          <p class="muted small">{{ t().noSimilar }}</p>
        }
      </section>

      @if (report.prices.length > 1) {
        <section>
          <h3>{{ t().history }}</h3>
          @for (each of report.prices; track $index) {
            <p class="row">
              <span>{{ each.at | date: 'dayYear' }}</span><b>{{ each.price | price: listing.dealKind }}</b>
            </p>
          }
        </section>
      }
      <footer class="muted small user-text">{{ report.author }}</footer>
    </article>
  }
  @if (canPrint && report()) {
    <button slot="bar" class="btn primary" (click)="print()">{{ t().print }}</button>
  }
</kv-page>
