<div #box role="listbox" [id]="id" [attr.aria-label]="label()" [hidden]="!isOpen()">
  @for (item of items(); track $index) {
    <button
      type="button"
      role="option"
      tabindex="-1"
      [id]="id + '-' + $index"
      [attr.aria-selected]="$index === active()"
      (mousedown)="$event.preventDefault()"
      (click)="pick(item)"
    >
      @if (item.icon) {
        <ion-icon aria-hidden="true" [icon]="item.icon" />
      }
      <span class="grow">
        {{ item.label }}
        @if (item.detail) {
          &ngsp;<span class="detail muted small">{{ item.detail }}</span>
        }
      </span>
      @if (item.note) {
        <span class="muted small">{{ item.note }}</span>
      }
    </button>
  }
</div>
