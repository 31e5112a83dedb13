<kv-curator-page width="wide" [counts]="counts()" [refresh]="reload">
  <kv-read-state shape="cards" [read]="overview" />
  @if (view(); as view) {
    <dl class="card figures">
      @for (figure of view.figures; track figure.label) {
        <div>
          <dt class="muted small">{{ figure.label }}</dt>
          <dd>{{ figure.value }}</dd>
        </div>
      }
    </dl>
    <div class="charts">
      <section class="card">
        <h2>{{ t().age }}</h2>
        <kv-count-bars [bars]="view.age" />
        <a class="btn small soft" routerLink="/curator">{{ t().toQueue }}</a>
      </section>
      <section class="card">
        <h2>{{ t().decisions }}</h2>
        <kv-count-bars [bars]="view.decisions" />
      </section>
      <section class="card">
        <h2>{{ t().deals }}</h2>
        <kv-count-bars [bars]="view.deals" />
        <p class="muted small note">{{ t().dealsNote }}</p>
      </section>
    </div>
    <kv-read-state shape="cards" [read]="measures" />
    @if (measures.value(); as measures) {
      <kv-measure-cards [measures]="measures" />
    }
  }
</kv-curator-page>
