@let shown = feed();
@let run = shown.lastRun;
<section class="card" role="status" [class]="tone()">
  <p class="small truncate">{{ shown.name }}</p>
  @if (shown.progress; as progress) {
    @let step = progress.total > 0 ? t().writing : t().reading;
    <div class="row">
      <h2>{{ step }}</h2>
      @if (progress.total > 0) {
        <b aria-hidden="true">{{ t().progress(progress.done, progress.total) }}</b>
      }
    </div>
    <kv-progress-bar [share]="progress.done / (progress.total || 1)" [label]="step" />
    <p class="muted small">{{ t().mayLeave }}</p>
  } @else {
    @if (run?.hold; as hold) {
      <h2 class="text-waiting">{{ t().held }}</h2>
      @if (hold.withdrawal; as withdrawal) {
        <b>{{ describeWithdrawal(withdrawal) | text }}</b>
        @for (example of withdrawal.examples; track example.id) {
          <a class="link small truncate" [routerLink]="screens.submission(example.id)"
            >{{ example.title }} · {{ example.address }}</a
          >
        }
        @if (withdrawal.count - withdrawal.examples.length; as rest) {
          <p class="small">{{ t().andMore(rest) }}</p>
        }
      }
      @for (change of hold.changes; track change.what) {
        <b>{{ describeChange(change) | text }}</b>
        @for (example of change.examples; track $index) {
          <kv-fact-changes [label]="t().line + ' ' + example.line" [before]="example.before" [after]="example.after" />
        }
      }
      <p class="small">{{ t().heldText }}</p>
      <button class="btn primary" [disabled]="current.disabled()" (click)="current.apply(hold)">{{ t().apply }}</button>
    } @else if (run?.problem; as problem) {
      <h2 class="text-danger">{{ t().failed }}</h2>
      <p class="user-text">{{ problem | text }}.</p>
      <p class="small">{{ t().failedText }}</p>
    } @else if (shown.isPaused) {
      <h2>{{ t().paused }}</h2>
      <p class="muted">{{ t().pausedText }}</p>
    } @else if (run) {
      <h2 class="text-done">{{ t().upToDate }}</h2>
      @for (total of totalsOf(run.counts); track $index) {
        <div class="row">
          <span>{{ total.name | text }}</span><b>{{ total.count | number }}</b>
        </div>
      }
      @if (shown.attentionCount > 0) {
        <div class="row">
          <b>{{ t().attention }}</b><b>{{ shown.attentionCount | number }}</b>
        </div>
      }
    }
    <div class="small">
      @if (shown.syncedAt) {
        <p>{{ t().lastSynced }} {{ shown.syncedAt | ago }}</p>
      }
      @if (shown.nextSyncAt) {
        <p>{{ t().nextSync }}: {{ shown.nextSyncAt | date: 'dayTime' }}</p>
      }
    </div>
  }
</section>
