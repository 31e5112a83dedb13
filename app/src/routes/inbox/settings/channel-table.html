<table>
  <thead>
    <tr>
      <th scope="col">{{ t().topic }}</th>
      @for (channel of channels(); track channel) {
        <th scope="col" class="channel">{{ t()[channel] }}</th>
      }
    </tr>
  </thead>
  @for (each of topics(); track each.topic) {
    @let isOpen = opened() === each.topic;
    <tbody>
      <tr>
        <th scope="row">
          @if (each.kinds.length > 1) {
            <button
              type="button"
              class="list-row"
              [attr.aria-expanded]="isOpen"
              (click)="opened.set(isOpen ? undefined : each.topic)"
            >
              <span>{{ each.name | text }}</span>
              <ion-icon aria-hidden="true" [icon]="isOpen ? icons.chevronDownOutline : icons.chevronForwardOutline" />
            </button>
          } @else {
            <span class="list-row">{{ each.name | text }}</span>
          }
        </th>
        <ng-container *ngTemplateOutlet="ticks; context: { name: each.name, kinds: each.kinds }" />
      </tr>
      @for (kind of isOpen ? each.kinds : []; track kind) {
        <tr class="kind">
          <th scope="row">{{ headlines[kind] | text }}</th>
          <ng-container *ngTemplateOutlet="ticks; context: { name: headlines[kind], kinds: [kind] }" />
        </tr>
      }
    </tbody>
  }
</table>

<ng-template #ticks let-name="name" let-kinds="kinds">
  @for (channel of channels(); track channel) {
    @let sent = countSent(channel, kinds);
    <td>
      <label class="tick">
        <input
          #box
          type="checkbox"
          [attr.aria-label]="(name | text) + ': ' + t()[channel]"
          [checked]="sent > 0"
          [indeterminate]="sent > 0 && sent < kinds.length"
          [disabled]="isFixed(kinds)"
          (change)="send(channel, kinds, box.checked)"
        />
      </label>
    </td>
  }
</ng-template>
