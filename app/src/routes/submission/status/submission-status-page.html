@let actions = listing()?.actions ?? [];
<kv-page [heading]="t().heading" back="/account" width="column" [refresh]="source.read.reload">
  @if (listing(); as listing) {
    <a class="card subject" [routerLink]="screens.listing(listing.id)">
      <div class="cover">
        @if (listing.photos[0]; as photoId) {
          <kv-photo [photoId]="photoId" sizes="96px" [private]="true" />
        }
      </div>
      <div class="grow">
        <kv-status-chip [status]="listing.status" />
        @if (listing.price !== null) {
          <b class="sum">{{ listing.price | price: listing.dealKind }}</b>
        }
        <span class="clamped">{{ title() }}</span>
        <span class="muted small">{{ summaryOf(listing) }}</span>
        <span class="visually-hidden">{{ t().preview }}</span>
      </div>
    </a>
    <kv-next-step [listing]="listing" />
    @if (unsent() && actions.includes('edit')) {
      <p class="card waiting">{{ t().unsent }}</p>
    }

    @if (listing.status === 'published') {
      @if (actions.includes('edit')) {
        <kv-price-card [listing]="listing" />
        <a class="btn soft" [routerLink]="screens.viewingHours(listing.id)">{{ t().viewingHours }}</a>
      }
      <div class="card">
        <div class="row">
          <span>{{ t().views }}</span><b>{{ listing.viewCount | number }}</b>
        </div>
        <div class="row">
          <span>{{ t().favourites }}</span><b>{{ listing.favouriteCount | number }}</b>
        </div>
        @if (listing.confirmedAt; as confirmedAt) {
          <div class="row">
            <span>{{ t().confirmedOn }}</span><b>{{ confirmedAt | date: 'dayYear' }}</b>
          </div>
        }
      </div>
      <kv-checks-card [listing]="listing" />
    }
    <kv-evidence-card [listingId]="listing.id" />
    <kv-status-timeline [listing]="listing" />

    @if (actions.includes('archive')) {
      <button type="button" class="btn danger" [disabled]="writing.disabled()" (click)="archive(listing)">
        {{ t().archive }}
      </button>
    }
    @if (actions.includes('delete')) {
      <button type="button" class="btn danger" [disabled]="writing.disabled()" (click)="delete()">
        {{ t().delete }}
      </button>
    }
  } @else if (!session.userId()) {
    <kv-sign-in-invite [icon]="searchOutline" [heading]="t().signedOut" />
  } @else if (source.isGone() || source.listing()) {
    <kv-empty-state [icon]="searchOutline" [heading]="t().notFound">
      <a class="btn primary" routerLink="/account">{{ t().toAccount }}</a>
    </kv-empty-state>
  } @else {
    <kv-read-state [read]="source.read" />
  }

  @if (actions.includes('edit')) {
    <a slot="bar" class="btn" [class.primary]="!isDue()" [routerLink]="[screens.submission(id()), 'edit']">
      {{ t().edit }}
    </a>
  }
  @if (actions.includes('confirm')) {
    <button
      slot="bar"
      type="button"
      class="btn"
      [class.primary]="isDue()"
      [disabled]="writing.disabled()"
      (click)="confirm()"
    >
      {{ t().confirm }}
    </button>
  }
  @if (actions.includes('withdraw')) {
    <button slot="bar" type="button" class="btn soft" [disabled]="writing.disabled()" (click)="withdraw()">
      {{ t().withdraw }}
    </button>
  }
  @if (actions.includes('relist')) {
    <button slot="bar" type="button" class="btn primary" [disabled]="writing.disabled()" (click)="relist()">
      {{ t().relist }}
    </button>
  }
</kv-page>
