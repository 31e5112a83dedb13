@let shown = import();
@if (isPreview() && shown.secondLook; as look) {
  <section class="card waiting">
    <h2 class="text-waiting">{{ t().secondLook }}</h2>
    <p class="small">{{ t().secondLookText }}</p>
    @for (change of look.changes; track change.what) {
      <b>{{ describe(change) | text }}</b>
      @for (example of change.examples; track $index) {
        <kv-fact-changes [label]="t().line + ' ' + example.line" [before]="example.before" [after]="example.after" />
      }
    }
  </section>
}

@if (shown.attentionCount > 0 || (isPreview() && shown.options.answerAll)) {
  <section class="card" [class.waiting]="shown.attentionCount > 0">
    @if (shown.attentionCount > 0) {
      <div class="row">
        <h2 class="text-waiting">{{ t().needAttention }}</h2>
        <b>{{ shown.attentionCount | number }}</b>
      </div>
      @if (isPreview() && shown.questionCount > 0) {
        <p class="small">{{ t().questions(shown.questionCount) }}</p>
      }
      @if (!isPreview() || shown.attentionCount > shown.questionCount) {
        <p class="small">{{ t().attentionText }}</p>
      }
      <button class="btn phone-only" (click)="rowsWanted.emit()">{{ t().showRows }}</button>
    }
    @if (isPreview() && (shown.questionCount > 1 || shown.options.answerAll)) {
      <kv-select-field [field]="answerAll" [label]="t().answerAll" [options]="answers" [emptyLabel]="t().answerEach" />
    }
  </section>
}

@if (shown.unmatchedPhotos.count > 0) {
  <section class="card waiting">
    <h2 class="text-waiting">{{ t().unmatched(shown.unmatchedPhotos.count) }}</h2>
    <p class="small user-text">{{ unmatchedNames() }}</p>
  </section>
}
