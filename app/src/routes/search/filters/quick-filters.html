<div class="pills">
  <button
    type="button"
    class="pill"
    aria-haspopup="dialog"
    [class.selected]="inUse().length"
    (click)="opened.emit('all')"
  >
    <ion-icon aria-hidden="true" [icon]="icons.optionsOutline" />
    {{ t().filters }}{{ inUse().length ? ' · ' + inUse().length : '' }}
  </button>
  @for (chip of removable(); track chip.key) {
    <button type="button" class="pill set" [attr.aria-label]="t().remove(chip.text)" (click)="chip.remove()">
      <span class="truncate">{{ chip.text }}</span>
      <ion-icon aria-hidden="true" [icon]="icons.close" />
    </button>
  }
  @for (chip of quick(); track chip.group) {
    <button type="button" class="pill" aria-haspopup="dialog" [class.set]="chip.text" (click)="opened.emit(chip.group)">
      <span class="truncate">{{ chip.text ?? t()[chip.group] }}</span>
      <ion-icon aria-hidden="true" [icon]="icons.chevronDown" />
    </button>
  }
</div>
@if (unapplied(); as unapplied) {
  <kv-location-hint [unapplied]="unapplied">
    <button type="button" class="icon-btn" [attr.aria-label]="t().remove(unapplied)" (click)="state.drop('distance')">
      <ion-icon aria-hidden="true" [icon]="icons.close" />
    </button>
  </kv-location-hint>
}
