@let shown = import();
@if (shown.state === 'done') {
  @let isClean = shown.attentionCount === 0;
  <section class="card" role="status" [class.done]="isClean">
    <h2 [class.text-done]="isClean">{{ t().done }}</h2>
    @for (line of totals(); track $index) {
      <div class="row">
        <span>{{ line.name | text }}</span><b>{{ line.count | number }}</b>
      </div>
    }
  </section>
} @else if (shown.state !== 'preview') {
  @let progress = shown.progress;
  <section class="card accent">
    <div class="row">
      <h2>{{ t()[shown.state] }}</h2>
      <b>{{ t().progress(progress.done, progress.total) }}</b>
    </div>
    <kv-progress-bar [share]="progress.done / (progress.total || 1)" [label]="t()[shown.state]" />
    @if (current.isRunning() && shown.delay; as delay) {
      <p class="text-waiting small" role="alert">{{ t().delayed }}</p>
      <p class="muted small">{{ delay | text }}</p>
    } @else if (current.isRunning()) {
      <p class="muted small">{{ t().mayLeave }}</p>
    }
  </section>
}

<section class="card">
  <div class="cluster">
    <div class="grow" style="flex-basis: 9rem">
      <h2 class="truncate">{{ shown.fileName }}</h2>
      <p class="muted small">{{ formatNames[shown.format] | text }} · {{ t().rows(rowCount()) }}</p>
    </div>
    @if (!current.isRunning()) {
      <button class="btn small" [disabled]="current.disabled()" (click)="current.chooseFile()">
        {{ t().anotherFile }}
      </button>
    }
  </div>
  @if (shown.state === 'preview') {
    <span class="chip waiting">{{ t().nothingSaved }}</span>
    @for (line of outcomes(); track $index) {
      <div class="row phone-only">
        <span>{{ line.name | text }}</span><b>{{ line.count | number }}</b>
      </div>
    }
    @if (shown.missingCount > 0) {
      <div class="row">
        <span>{{ t().missingTitle }}</span><b>{{ shown.missingCount | number }}</b>
      </div>
    }
  }
  @if (leftOut().length > 3) {
    <details>
      <summary class="muted small">{{ t().leftOutCount }} {{ leftOut().length | number }}</summary>
      <p class="muted small user-text">{{ leftOut().join(' · ') }}</p>
    </details>
  } @else if (leftOut().length > 0) {
    <p class="muted small user-text">{{ t().leftOut }} {{ leftOut().join(' · ') }}</p>
  }
  @if (shown.ignoredSheets.length > 0) {
    <p class="muted small">{{ t().ignoredSheets }} {{ shown.ignoredSheets.join(', ') }}</p>
  }
</section>
