@let draft = thread().draft;
@let progress = files()?.uploadProgress();
@let text = draft.value().text;
@if (progress !== undefined) {
  <progress [attr.aria-label]="t().uploading" [value]="progress"></progress>
}
@if (text.length > maxLength * 0.8) {
  <p class="small muted" [class.text-danger]="text.length > maxLength">{{ text.length }} / {{ maxLength }}</p>
}
@if (writes().note) {
  <button
    type="button"
    class="icon-btn"
    [attr.aria-label]="t().note"
    [attr.aria-pressed]="isNote()"
    [title]="t().note"
    [disabled]="!writes().message"
    (click)="draft.change({ isNote: !isNote() })"
  >
    <ion-icon aria-hidden="true" [icon]="isNote() ? icons.lockClosed : icons.lockOpenOutline" />
  </button>
}
@if (!isNote() && files(); as files) {
  <button
    type="button"
    class="icon-btn"
    [attr.aria-label]="t().attach"
    [title]="t().attach"
    [disabled]="files.cannotUpload()"
    (click)="files.upload()"
  >
    <ion-icon aria-hidden="true" [icon]="icons.attach" />
  </button>
}
<!-- The hidden copy of the text gives the box its height. -->
<div class="box" [class.note]="isNote()" [attr.data-text]="text">
  <textarea
    #area
    class="control"
    rows="1"
    [value]="text"
    [attr.aria-label]="isNote() ? t().note : t().message"
    [placeholder]="isNote() ? t().onlyCurators : t().message"
    [disabled]="!thread().online()"
    (input)="draft.change({ text: area.value })"
    (keydown.enter)="sendOnEnter($event)"
  ></textarea>
</div>
<button
  type="button"
  class="btn primary"
  [attr.aria-label]="t().send"
  [disabled]="!thread().canSend()"
  (mousedown)="$event.preventDefault()"
  (click)="thread().send(isNote())"
>
  <ion-icon aria-hidden="true" [icon]="icons.arrowUp" />
</button>
