@let lease = current.read.value();
@let disabled = current.writing.disabled();
<kv-page width="wide" [back]="screens.premises" [heading]="lease?.title ?? t().lease" [refresh]="current.read.reload">
  <kv-read-state [read]="current.read" />
  @if (lease) {
    @let actions = lease.actions;
    <div class="halves">
      <div class="stack">
        @if (lease.proposal; as proposal) {
          <kv-proposal-card
            [lease]="lease"
            [proposal]="proposal"
            (countered)="(proposal.kind === 'renewal' ? renewal : correction).isOpen.set(true)"
          />
        } @else if (lease.assumed.length && actions.includes('change')) {
          <section class="card waiting">
            <h2>{{ t().checkTerms }}</h2>
            <p>{{ t().assumed }} {{ assumedNames(lease) }}.</p>
            <button type="button" class="btn primary" (click)="correction.isOpen.set(true)">{{ t().giveTerms }}</button>
          </section>
        }

        <section class="card">
          <div class="row">
            <p class="rent">{{ lease.rent | price: 'rent' }}</p>
            <span class="chip" [class.action]="lease.status === 'active'">{{ statusNames[lease.status] | text }}</span>
          </div>
          @if (lease.address || lease.areaM2) {
            <p class="muted user-text">
              {{ lease.areaM2 ? (lease.areaM2 | area) : '' }}{{ lease.areaM2 && lease.address ? ' · ' : ''
              }}{{ lease.address }}
            </p>
          }
          <div class="track" aria-hidden="true"><i [style.width.%]="elapsedPct(lease)"></i></div>
          <p class="row small">
            <span>{{ lease.startDate | date: 'dayYear' }}</span>
            <span>{{ lease.endDate | date: 'dayYear' }}</span>
          </p>
          @if (lease.otherSideName) {
            <p class="row">
              <span class="muted">{{ lease.side === 'owner' ? t().tenant : t().owner }}</span>
              <span class="user-text">{{ lease.otherSideName }}</span>
            </p>
          }
          @if (lease.dealId; as dealId) {
            <a class="btn soft" [routerLink]="screens.deal(dealId)">
              {{ lease.origin === 'rent' ? t().thread : t().purchase }}
              @if (lease.unreadCount) {
                <span class="count">{{ lease.unreadCount }}</span>
              }
            </a>
          }
        </section>

        @if (lease.earlyEnd; as end) {
          <section class="card waiting">
            <h2>{{ t().endsEarly }}: {{ end.lastDay | date: 'dayYear' }}</h2>
            @if (lease.isShared) {
              <p class="small">{{ t().recordedBy }}: {{ t()[end.recordedAs].toLowerCase() }}</p>
            }
            @if (end.reason) {
              <p class="user-text" [textContent]="end.reason"></p>
            }
            @if (actions.includes('resume')) {
              <button type="button" class="btn" [disabled]="disabled" (click)="current.decide('resume', lease)">
                {{ t().resume }}
              </button>
            }
          </section>
        }

        @if (lease.milestones.length) {
          <section class="card">
            <h2>{{ t().ahead }}</h2>
            <ol class="stack milestones">
              @for (milestone of lease.milestones; track milestone.kind) {
                @let soon = soonInWords(milestone.day, language());
                <li [class.soon]="soon">
                  <b>{{ milestoneNames[milestone.kind] | text }} {{ soon }}</b>
                  <span>{{ milestone.day | date: 'dayYear' }}</span>
                  @if (milestone.kind === 'indexation') {
                    <span class="small muted"
                      >{{ milestone.earlierPrice | money }} → {{ milestone.price | money }}</span
                    >
                    @if (actions.includes('letter')) {
                      <button
                        type="button"
                        class="btn soft small"
                        [disabled]="disabled"
                        (click)="downloadLetter(milestone.day)"
                      >
                        {{ t().letter }}
                      </button>
                    }
                  } @else if (milestone.kind === 'notice') {
                    <span class="small muted">{{ t().noticeHint }}</span>
                  }
                </li>
              }
            </ol>
          </section>
        }

        @if (lease.side === 'owner') {
          <kv-reletting-card [lease]="lease" />
        }
      </div>

      <div class="stack">
        <kv-schedule-card [lease]="lease" />
        <section class="card">
          <h2>{{ lease.earlierTerms.length ? t().renewedTerms : t().terms }}</h2>
          <kv-term-rows [rows]="termRows()" />
          @if (actions.includes('change')) {
            <button type="button" class="btn" (click)="correction.isOpen.set(true)">{{ t().change }}</button>
          }
          @if (actions.includes('end')) {
            <button type="button" class="btn" (click)="earlyEnd.isOpen.set(true)">{{ t().end }}</button>
          }
        </section>
        @if (actions.includes('delete')) {
          <button type="button" class="btn plain text-danger" [disabled]="disabled" (click)="delete()">
            {{ t().delete }}
          </button>
        }
      </div>
    </div>
    <kv-terms-sheet #renewal kind="renewal" [lease]="lease" />
    <kv-terms-sheet #correction kind="correction" [lease]="lease" />
    <kv-early-end-sheet #earlyEnd [lease]="lease" />
  }
  @if (lease && lease.actions.includes('renew') && !lease.proposal && !lease.assumed.length) {
    <button slot="bar" type="button" class="btn primary" (click)="renewalSheet()?.isOpen?.set(true)">
      {{ t().renew }}
    </button>
  }
</kv-page>
