<div #reading class="reading" tabindex="-1">
  @if (review(); as review) {
    <kv-review-details [review]="review" (ownerChanged)="read.reload()">
      <kv-review-checks
        [review]="review"
        [unread]="seen.newEvidence()"
        [disabled]="!canTick()"
        [(ticks)]="ticks"
        (opened)="seen.addEvidence($event)"
      />
      @if (review.listing.actions.includes('reject') || review.listing.actions.includes('archive')) {
        <button
          slot="end"
          type="button"
          class="btn danger"
          [disabled]="writing.disabled() || seen.isOvertaken()"
          (click)="archive(review.listing)"
        >
          {{ t().archive }}
        </button>
      }
    </kv-review-details>
  } @else if (isWithdrawn()) {
    <kv-empty-state [icon]="withdrawnIcon" [heading]="t().withdrawn">
      <button type="button" class="btn primary" (click)="skipped.emit()">
        {{ nextId() ? t().next : t().toQueue }}
      </button>
    </kv-empty-state>
  } @else {
    <kv-read-state shape="cards" [read]="read" />
  }
</div>

@if (lastReview(); as review) {
  <kv-return-sheet [review]="review" [hindrance]="hindrance()" (finished)="conclude($event)" />
}

@if (review(); as review) {
  <div class="decision">
    @if (!isWaiting()) {
      <p role="status"><kv-status-chip [status]="review.listing.status" /></p>
    }
    @if (hindrance(); as hindrance) {
      <p role="alert" class="text-waiting">{{ hindrance }}</p>
    }
    @if (isAtDesk() && seen.isOvertaken()) {
      <button type="button" class="btn soft" (click)="seen.catchUp()">
        {{ seen.hasNewRevision() ? t().seeNewVersion : t().seeAsItIs }}
      </button>
      @if (!isWaiting()) {
        <button type="button" class="btn soft" (click)="skipped.emit()">{{ nextId() ? t().next : t().toQueue }}</button>
      }
    } @else if (isAtDesk() && seen.lateEvidence()[0]; as document) {
      <button type="button" class="btn soft" (click)="checks()?.open(document)">{{ t().seeLateEvidence }}</button>
    } @else if (!isWaiting()) {
      <button type="button" class="btn soft" (click)="skipped.emit()">{{ nextId() ? t().next : t().toQueue }}</button>
      @if (isPublished()) {
        <button type="button" class="btn primary" aria-keyshortcuts="S" [disabled]="!canSave()" (click)="saveTicks()">
          {{ t().saveTicks }}<span class="wide-only" aria-hidden="true">· S</span>
        </button>
      }
    } @else {
      <button type="button" class="btn soft" aria-keyshortcuts="R" [disabled]="!canDecide()" (click)="startReturn()">
        {{ t().return }}<span class="wide-only" aria-hidden="true">· R</span>
      </button>
      <button type="button" class="btn primary" aria-keyshortcuts="A" [disabled]="!canApprove()" (click)="approve()">
        {{ t().approve }}<span class="wide-only" aria-hidden="true">· A</span>
      </button>
    }
  </div>
}
