<kv-page width="wide" [heading]="t().title" [back]="back()">
  <div slot="header" class="pills">
    <button type="button" class="pill" [attr.aria-pressed]="!isFullPressed()" (click)="chooseMode('basic')">
      {{ t().basic }}
    </button>
    <button type="button" class="pill" [attr.aria-pressed]="isFullPressed()" (click)="chooseMode('full')">
      {{ t().full }}
    </button>
  </div>

  @if (hasNoSale()) {
    <kv-empty-state [icon]="icon" [heading]="t().noSale" [text]="t().noSaleAdvice">
      <a class="btn primary" routerLink="/search" [queryParams]="{ dealKind: 'sale' }">{{ t().findSale }}</a>
    </kv-empty-state>
  } @else {
    <kv-read-state [read]="source()" />
  }
  @if (subject(); as subject) {
    <div class="layout">
      <div class="stack answers">
        @if (isListingGone()) {
          <p class="card waiting small">{{ noLongerOnSale | text }}</p>
        }
        <section class="card" [attr.aria-label]="t().results">
          <kv-figure-list large [figures]="headline()" [result]="result()" />
          @if (note(); as note) {
            <p class="small muted" role="status">{{ note | text }}</p>
          }
        </section>
        @if (hasDepositRate() && form().inputs(); as inputs) {
          <kv-verdict
            [walkAwayPrice]="result()?.walkAwayPrice ?? null"
            [price]="inputs.price"
            [listing]="premises.listing()"
          />
        }
        @if (form().isFull()) {
          <kv-cash-flow [inputs]="analysed()" />
        }
      </div>

      <div class="stack inputs">
        <kv-scenario-fields [form]="form()">
          @if (premises.listing(); as listing) {
            <kv-rent-suggestion [listing]="listing" [field]="form().fields.monthlyRent" />
            <kv-known-costs [listing]="listing" [field]="form().fields.oneTimeCosts" />
          }
          <kv-running-result slot="result" [result]="result()" [figures]="running()" />
        </kv-scenario-fields>
        <section class="card">
          <p class="row">
            <span class="user-text">{{ subject.title }}</span>
            <b
              ><span class="visually-hidden">{{ t().area }} </span>{{ subject.areaM2 | area }}</b
            >
          </p>
          <kv-text-field [field]="form().nameField" [label]="t().name" [maxLength]="maxName" />
        </section>
      </div>

      @if (form().isFull() && analysed(); as inputs) {
        <div class="stack analysis">
          <section class="card">
            <h2>{{ t().firstYear }}</h2>
            <kv-figure-list
              [figures]="
                inputs.loanAmount > 0
                  ? ['cashOnCashPct', 'debtCover', 'breakEvenRent']
                  : ['cashOnCashPct', 'breakEvenRent']
              "
              [result]="result()"
            />
          </section>
          <kv-sensitivity [inputs]="inputs" />
          <kv-empty-year [inputs]="inputs" />
          <p class="small muted">{{ leftOut | text }}</p>
        </div>
      }
    </div>
  }

  @if (existing(); as existing) {
    <kv-save-choice
      [(open)]="isChoosing"
      [name]="existing.name || existing.listingTitle"
      [loweredLoan]="loweredLoan()"
      (chosen)="saveAs($event)"
    />
  }

  <button
    slot="bar"
    type="button"
    class="btn soft"
    [disabled]="exporting.disabled() || !subject()"
    (click)="exportWorkbook()"
  >
    {{ t().toExcel }}
  </button>
  <button slot="bar" type="button" class="btn primary" [disabled]="saving.disabled() || !subject()" (click)="save()">
    {{ t().save }}
  </button>
</kv-page>
