@let text = field().value() ?? '';
@let limit = maxLength();
<div class="field-head">
  <label [for]="id">{{ label() }}</label>
  @if (limit && text.length > limit * 0.8) {
    <span [class.text-danger]="text.length > limit">{{ text.length }} / {{ limit }}</span>
  }
</div>
@if (rows(); as rows) {
  <textarea
    #area
    class="control"
    [id]="id"
    [rows]="rows"
    [value]="text"
    [placeholder]="placeholder()"
    [disabled]="disabled()"
    [attr.aria-invalid]="!!field().problem()"
    [attr.aria-describedby]="describedBy"
    (input)="enter(area.value)"
  ></textarea>
} @else {
  <input
    #line
    class="control"
    [id]="id"
    [type]="isEmail() ? 'text' : type()"
    [value]="text"
    [placeholder]="placeholder()"
    [disabled]="disabled()"
    [attr.autocomplete]="autocomplete()"
    [attr.inputmode]="isEmail() ? 'email' : inputmode()"
    [attr.autocapitalize]="isEmail() ? 'none' : null"
    [attr.autocorrect]="isEmail() ? 'off' : null"
    [attr.spellcheck]="isEmail() ? false : null"
    [attr.aria-invalid]="!!field().problem()"
    [attr.aria-describedby]="describedBy"
    (input)="enter(line.value)"
  />
}
<kv-field-problem [id]="id + '-problem'" [problem]="field().problem()" />
<p class="field-hint" [id]="id + '-hint'" [textContent]="hint() ?? ''"></p>
