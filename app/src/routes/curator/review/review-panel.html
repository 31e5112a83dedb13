<div #reading class="reading" tabindex="-1">
  @if (review(); as review) {
    <kv-review-details [review]="review" (ownerChanged)="read.reload()">
      <kv-review-checks
        [review]="review"
        [late]="seen.lateEvidence()"
        [disabled]="!canTick()"
        [(ticks)]="ticks"
        (opened)="seen.addEvidence($event)"
      />
      @if (review.listing.actions.includes('reject') || review.listing.actions.includes('archive')) {
        <button
          slot="end"
          type="button"
          class="btn danger"
          [disabled]="writing.disabled()"
          (click)="archive(review.listing.id)"
        >
          {{ t().archive }}
        </button>
      }
    </kv-review-details>
    <kv-return-sheet
      [review]="review"
      [(open)]="isReturning"
      [disabled]="seen.isOvertaken()"
      (finished)="conclude($event)"
    />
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

@if (review(); as review) {
  <div class="decision">
    @if (!isWaiting()) {
      <p role="status"><kv-status-chip [status]="review.listing.status" /></p>
    }
    @if (isAtDesk() && seen.isOvertaken()) {
      <p role="alert" class="text-waiting">{{ t().newVersion }}</p>
      <button type="button" class="btn soft" (click)="seen.revision.set(review.listing.revision)">
        {{ t().seeNewVersion }}
      </button>
    } @else if (isAtDesk() && seen.lateEvidence()[0]; as document) {
      <p role="alert" class="text-waiting">{{ t().lateEvidence }}</p>
      <button type="button" class="btn soft" (click)="checks()?.open(document)">{{ t().seeLateEvidence }}</button>
    } @else if (!isWaiting()) {
      <button type="button" class="btn soft" (click)="skipped.emit()">{{ nextId() ? t().next : t().toQueue }}</button>
      @if (isPublished()) {
        <button type="button" class="btn primary" aria-keyshortcuts="S" [disabled]="!canSave()" (click)="saveTicks()">
          {{ t().saveTicks }}<span class="wide-only" aria-hidden="true">· S</span>
        </button>
      }
    } @else {
      <button
        type="button"
        class="btn soft"
        aria-keyshortcuts="R"
        [disabled]="!canDecide()"
        (click)="isReturning.set(true)"
      >
        {{ t().return }}<span class="wide-only" aria-hidden="true">· R</span>
      </button>
      <button type="button" class="btn primary" aria-keyshortcuts="A" [disabled]="!canApprove()" (click)="approve()">
        {{ t().approve }}<span class="wide-only" aria-hidden="true">· A</span>
      </button>
    }
  </div>
}
