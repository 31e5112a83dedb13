<h3>{{ heading() }}</h3>
@for (line of lines(); track line.name) {
  <div>
    {{ line.label }}:
    @if (line.values; as values) {
      <del>{{ values.from }}</del> → <ins>{{ values.to }}</ins>
    } @else if (line.words) {
      <div class="words">
        @for (part of line.words; track $index) {
          @if (part.added) {
            <ins class="user-text" [textContent]="part.value"></ins>
          } @else if (part.removed) {
            <del class="user-text" [textContent]="part.value"></del>
          } @else {
            <span class="user-text" [textContent]="part.value"></span>
          }
        }
      </div>
    } @else if (line.pictures; as pictures) {
      @if (pictures.added.length > 0) {
        <p class="small text-done">{{ t().added }}</p>
        <kv-review-photos [photoIds]="pictures.added" [label]="t().added" />
      }
      @if (pictures.removed.length > 0) {
        <p class="small text-danger">{{ t().removed }}</p>
        <kv-review-photos [photoIds]="pictures.removed" [label]="t().removed" />
      }
      @if (pictures.added.length + pictures.removed.length === 0) {
        {{ t().reordered }}
      }
    } @else {
      <span class="chip waiting">{{ t().notChanged }}</span>
    }
    @if (line.remark; as remark) {
      <p class="muted small user-text">{{ t().asked(remark) }}</p>
    }
  </div>
}
@for (document of newEvidence(); track document.id) {
  <div>
    {{ t().newDocument }}: <b>{{ kindNames[document.kind] | text }}</b>
  </div>
}
@if (lines().length + newEvidence().length === 0) {
  <p>{{ t().nothingChanged }}</p>
}
@if (generalRemark(); as remark) {
  <p class="muted small user-text">{{ t().askedOverall(remark) }}</p>
}
