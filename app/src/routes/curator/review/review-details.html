@let listing = review().listing;

@if (colleague(); as taker) {
  <p class="card waiting small">{{ t().takenBy(taker.name, taker.until | date: 'time') }}</p>
}

<div class="parts">
  <section class="card flush head">
    <kv-gallery private [photoIds]="listing.photos" [label]="listing.title" />
    <div class="lead">
      @if (headline().price; as price) {
        <p class="prices">
          <span class="price"
            ><span class="fitted" [style.--letters]="price.length">{{ price }}</span></span
          >
          <span class="muted small">{{ headline().perM2 }}</span>
        </p>
      }
      <h2 class="user-text">{{ listing.title }}</h2>
      <p>{{ summary() }}</p>
      <p class="muted user-text">{{ headline().address }}</p>
      @if (headline().allIn; as allIn) {
        <p>
          <b class="small">{{ allIn }}</b>
        </p>
      }
      @if (flagKinds().length > 0) {
        <p class="cluster">
          @for (kind of flagKinds(); track kind) {
            <span class="chip waiting">{{ t()[kind] }}</span>
          }
        </p>
      }
      @if (listing.photos.length > 1) {
        <kv-review-photos [photoIds]="listing.photos" [label]="labels.photos | text" />
      }
    </div>
  </section>

  <div class="stack claims">
    @if (review().takedown || review().openReports.length > 0) {
      <kv-review-past class="card danger" [review]="review()" />
    }
    @if (review().lastSeen; as lastSeen) {
      <kv-review-changes
        class="card accent"
        [lastSeen]="lastSeen"
        [listing]="listing"
        [newEvidence]="newEvidence()"
        [remark]="review().remarks[0]?.note"
      />
    }
    @if (review().newBuilding; as building) {
      <section class="card accent">
        <h3 class="user-text">{{ t().newBuilding }}: {{ building.name }}</h3>
        <p class="muted small">{{ t().approvedTogether }}</p>
        @if (building.photos.length > 0) {
          <kv-review-photos [photoIds]="building.photos" [label]="building.name" />
        }
        <kv-building-fact-rows [facts]="building" />
      </section>
    }
    @if (review().flags.length > 0) {
      <kv-review-flags class="card" [flags]="review().flags" [listing]="listing" />
    }
    <section class="card">
      <h3>{{ t().description }}</h3>
      <p class="user-text">{{ listing.description }}</p>
    </section>
    <kv-review-facts class="card" [listing]="listing" />
  </div>

  <div class="stack place">
    @if (listing.floorPlan; as plan) {
      <section class="card">
        <h3>{{ labels.floorPlan | text }}</h3>
        <kv-gallery private fit="contain" [photoIds]="[plan]" [label]="labels.floorPlan | text" />
      </section>
    }
    @if (point(); as point) {
      <section class="card">
        <h3>{{ t().place }}</h3>
        <kv-pin-map [point]="point" [label]="listing.address" [approximate]="listing.pointSource === 'town'" />
        <p class="muted small">
          {{ point.lat.toFixed(5) }}, {{ point.lon.toFixed(5) }}
          @if (listing.pointSource; as source) {
            · {{ pointSourceNames[source] | text }}
          }
        </p>
      </section>
    }
  </div>

  <div class="stack verdict">
    <ng-content />
    <section class="card flush">
      <h3 class="inset">{{ review().listing.offeredBy === 'agent' ? t().agent : t().owner }}</h3>
      <kv-account-row [account]="review().owner" (opened)="openAccountId.set($event)" />
    </section>
    @if (review().remarks.length > 0) {
      <section class="card">
        <h3>{{ t().earlierRemarks }}</h3>
        @for (remark of remarks(); track $index) {
          <p class="user-text">{{ remark.lines }}</p>
          <p class="muted small">{{ remark.curatorName }} · {{ remark.at | date: 'dayTime' }}</p>
        }
      </section>
    }
    <ng-content select="[slot=end]" />
  </div>
</div>

<kv-account-sheet [(accountId)]="openAccountId" (changed)="ownerChanged.emit()" />
