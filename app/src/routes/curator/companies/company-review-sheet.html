@let review = read.value();
<kv-sheet [open]="!!companyId()" [heading]="review?.name ?? t().company" (openChange)="companyId.set(undefined)">
  <kv-read-state [read]="read" />
  @if (review) {
    <div class="stack">
      <p class="cluster">
        <span>{{ t().inn }} {{ review.inn }}</span>
        <kv-verified-chip [company]="review" />
      </p>
      @if (review.registry; as entry) {
        <kv-registry-rows [entry]="entry" />
      } @else {
        <p class="muted small">{{ t().noRegistry }}</p>
      }
      @if (review.namesakes.length > 0) {
        <div class="card waiting">
          <h3>{{ t().namesakes }}</h3>
          @for (namesake of review.namesakes; track namesake.id) {
            <p class="cluster">
              <span class="user-text">{{ namesake.name }}</span>
              <kv-verified-chip [company]="namesake" />
            </p>
          }
        </div>
      }
      @if (review.curatorRemark) {
        <p class="card waiting user-text">{{ t().remark }}: {{ review.curatorRemark }}</p>
      }
      <div>
        <h3>{{ t().admins }}</h3>
        @for (admin of review.admins; track admin.userId) {
          <p class="user-text">
            {{ admin.name }} <span class="muted small">{{ admin.email }}</span>
          </p>
        }
      </div>
      <div>
        <h3>{{ t().documents }} · {{ review.documents.length }}</h3>
        @for (document of review.documents; track document.id) {
          <kv-document-row
            [name]="document.name"
            [note]="document.createdAt | date: 'dayYear'"
            [removable]="false"
            [disabled]="writing.disabled()"
            (opened)="open(review, document)"
          />
        }
      </div>
      <p class="muted small">{{ t().advice }}</p>
    </div>
  }
  @if (review && actions().includes('return')) {
    <button
      slot="bar"
      type="button"
      class="btn soft"
      [disabled]="writing.disabled()"
      (click)="sendBack(review, review.verifiedAt ? t().takeBack : t().return)"
    >
      {{ review.verifiedAt ? t().takeBack : t().return }}
    </button>
  }
  @if (review && actions().includes('verify')) {
    <button slot="bar" type="button" class="btn primary" [disabled]="writing.disabled()" (click)="verify(review)">
      {{ t().verify }}
    </button>
  }
</kv-sheet>
