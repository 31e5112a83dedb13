<kv-page [heading]="heading()" back="/search" width="wide" [refresh]="source.read.reload">
  @if (isPublished() && listing(); as listing) {
    <div slot="actions" class="tools">
      <button type="button" class="icon-btn" [attr.aria-label]="t().share" (click)="share(listing)">
        <ion-icon aria-hidden="true" [icon]="icons.shareOutline" />
      </button>
      <kv-favourite-button [listingId]="listing.id" />
    </div>
  }

  @if (listing(); as listing) {
    <div class="layout">
      <div class="pictures">
        <kv-gallery [photoIds]="listing.photos" [label]="listing.title" [private]="!isPublished()" />
        <div class="badges">
          @if (isPublished()) {
            <kv-checked-badge [checks]="listing.checks" />
          } @else {
            <kv-status-chip [status]="listing.status" />
          }
          @if (listing.isSample) {
            <span class="chip">{{ t().sample }}</span>
          }
        </div>
      </div>

      <div class="aside stack">
        <div class="summary card">
          <kv-listing-headline [listing]="listing" [similar]="market.value()?.similar" />
          @if (isWide()) {
            <kv-listing-actions [listing]="listing" (outdated)="source.read.reload()" />
            @if (isPublished() && !isOwn()) {
              <p class="muted small">{{ t().dealHint }}</p>
            }
          }
        </div>

        @if (step() >= 1 && listing.publishedAt) {
          <kv-checks-card [listing]="listing" />
        }
      </div>

      <div class="particulars stack">
        @if (!isPublished()) {
          <p class="card waiting">{{ t().preview }}</p>
        }
        <kv-listing-particulars [listing]="listing" [market]="market.value()" [step]="step()">
          @if (isPublished() && step() === lastStep) {
            <footer class="cluster">
              <p class="muted small">
                {{ t().published }} {{ listing.publishedAt ?? listing.createdAt | date: 'dayYear' }}<br />
                {{ t().confirmed }} {{ listing.confirmedAt ?? listing.createdAt | date: 'dayYear' }}
              </p>
              <a class="btn plain small" routerLink="print">
                <ion-icon aria-hidden="true" [icon]="icons.printOutline" />{{ t().print }}
              </a>
              @if (!isOwn()) {
                <button type="button" class="btn plain small" (click)="isReporting.set(true)">
                  <ion-icon aria-hidden="true" [icon]="icons.flagOutline" />{{ t().report }}
                </button>
                @if (listing.actions.includes('archive')) {
                  <a class="btn soft small" [routerLink]="['/curator/submissions', listing.id]">{{ t().atDesk }}</a>
                }
              }
            </footer>
            <!-- What is drawn on scrolling to it comes last, so that it moves no button from under a finger. -->
            @if (!isOwn() && !session.worksAt(listing.companyId)) {
              @defer (on viewport; prefetch on idle) {
                <kv-ask-card [listing]="listing" />
              } @placeholder {
                <div></div>
              }
            }
            @defer (on viewport; prefetch on idle) {
              <kv-nearby-listings class="screen-only" [listing]="listing" />
            } @placeholder {
              <div></div>
            }
          }
        </kv-listing-particulars>
      </div>
    </div>
    @defer (when isReporting(); prefetch on timer(10s)) {
      <kv-report-sheet [listingId]="listing.id" [(open)]="isReporting" />
    }
  } @else if (source.isGone()) {
    <kv-empty-state [icon]="icons.eyeOffOutline" [heading]="t().gone" [text]="t().goneText">
      <a class="btn primary" routerLink="/search">{{ t().toSearch }}</a>
    </kv-empty-state>
  } @else if (savedCard(); as card) {
    <div class="saved-card stack">
      <kv-listing-card eager [listing]="card" />
      <div class="card">
        <h2 class="user-text">{{ card.title }}</h2>
        <p class="user-text">{{ card.address }}</p>
        <p class="muted small">{{ t().restLater }}</p>
        <button type="button" class="btn soft" (click)="source.read.reload()">{{ t().retry }}</button>
      </div>
    </div>
  } @else {
    <kv-read-state [read]="source.read" shape="cards" />
  }

  @if (!isWide() && (isPublished() || isOwn()) && listing(); as listing) {
    <kv-listing-actions slot="bar" [listing]="listing" (outdated)="source.read.reload()" />
  }
</kv-page>
