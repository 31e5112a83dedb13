<div class="field-head">
  <label [for]="id">{{ label() }}</label>
</div>
<div class="anchor">
  <input
    #line
    class="control"
    [id]="id"
    [kvSuggestions]="list"
    [value]="field().value()"
    [placeholder]="t().addressExample"
    [disabled]="disabled()"
    [attr.aria-invalid]="!!field().problem()"
    [attr.aria-describedby]="describedBy"
    (input)="enter(line.value)"
  />
  <kv-suggestion-list #list [label]="t().suggestions" [items]="suggestions()" (picked)="pick($event)" />
</div>
<kv-field-problem [id]="id + '-problem'" [problem]="field().problem()" />
<p class="field-hint" role="status" [id]="id + '-hint'">
  @if (isNotFound()) {
    <b class="text-waiting">{{ t().notFound }}</b><br />{{ t().usePin }}
  }
</p>
