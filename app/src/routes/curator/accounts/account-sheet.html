<kv-sheet
  [heading]="account.value()?.name || t().account"
  [open]="!!accountId()"
  (openChange)="$event || accountId.set(undefined)"
>
  <kv-read-state shape="text" [read]="account" />
  @if (account.value(); as account) {
    <div class="stack">
      @if (account.suspendedReason; as reason) {
        <p class="card danger user-text">{{ t().suspended }}: {{ reason }}</p>
      }
      <div>
        @if (account.email; as email) {
          <div class="row">
            <span>{{ t().email }}</span><a class="link" [href]="'mailto:' + email">{{ email }}</a>
          </div>
        }
        @if (account.phone; as phone) {
          <div class="row">
            <span>{{ t().phone }}</span><a class="link" [href]="'tel:' + phone">{{ formatPhone(phone) }}</a>
          </div>
        }
        <div class="row">
          <span>{{ t().since }}</span><b>{{ account.createdAt | date: 'dayYear' }}</b>
        </div>
      </div>
      @if (account.measures.length > 0) {
        <h3 class="section-title">{{ t().history }}</h3>
        @for (measure of account.measures; track $index) {
          <div>
            <div class="user-text">{{ nameOf(measure.action) }}{{ measure.reason ? ': ' + measure.reason : '' }}</div>
            <div class="muted small">{{ measure.curatorName }} · {{ measure.at | date: 'dayTime' }}</div>
          </div>
        }
      }
      <button type="button" class="btn soft" [disabled]="writing.disabled()" (click)="endSignIns(account)">
        {{ t().endSignIns }}
      </button>
      @if (account.suspendedReason !== null) {
        <button type="button" class="btn primary" [disabled]="writing.disabled()" (click)="restore(account.id)">
          {{ t().restore }}
        </button>
      } @else if (account.role !== 'curator') {
        <button type="button" class="btn danger" [disabled]="writing.disabled()" (click)="suspend(account)">
          {{ t().suspend }}
        </button>
      }
    </div>
  }
</kv-sheet>
