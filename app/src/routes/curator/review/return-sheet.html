<kv-sheet [heading]="t().heading" [(open)]="open">
  <form
    #fields
    class="stack"
    (submit)="$event.preventDefault()"
    (keydown.control.enter)="send()"
    (keydown.meta.enter)="send()"
  >
    @if (hindrance(); as hindrance) {
      <p role="alert" class="card waiting">{{ hindrance }}</p>
    }
    <div class="cluster" role="group" [attr.aria-label]="t().templates">
      @for (template of templates(); track template.name.en) {
        <button type="button" class="pill" [attr.aria-pressed]="isUsed(template)" (click)="toggle(template)">
          {{ template.name | text }}
        </button>
      }
    </div>
    <kv-text-field [field]="form.fields.remark" [label]="t().remark" [hint]="hint()" [rows]="3" [maxLength]="2000" />
    @for (entry of notes(); track entry[0]) {
      @let label = labels[entry[0]] | text;
      <div class="note">
        <label class="grow">
          <span class="small muted">{{ label }}</span>
          <textarea
            #text
            rows="1"
            class="control"
            maxlength="500"
            [value]="entry[1]"
            (input)="note(entry[0], text.value)"
          ></textarea>
        </label>
        <button type="button" class="icon-btn" [attr.aria-label]="t().remove(label)" (click)="removeNote(entry[0])">
          <ion-icon aria-hidden="true" [icon]="closeIcon" />
        </button>
      </div>
    }
    <select #picker class="control" [attr.aria-label]="t().addField" (change)="addNote(picker)">
      <option value="">{{ t().addField }}…</option>
      @for (name of freeFields(); track name) {
        <option [value]="name">{{ labels[name] | text }}</option>
      }
    </select>
  </form>
  <button
    slot="bar"
    type="button"
    class="btn primary"
    [disabled]="!!hindrance() || sending.disabled()"
    (click)="send()"
  >
    {{ t().send }}<span class="wide-only" aria-hidden="true">· Ctrl+Enter</span>
  </button>
</kv-sheet>
