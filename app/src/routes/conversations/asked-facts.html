@if (names().length) {
  <section class="card">
    @if (answered().length) {
      <h2>{{ t().addTitle }}</h2>
      <p>{{ inWords(conversation().questions, answered()).join(' · ') }}</p>
    } @else {
      <h2>{{ t().missing }}</h2>
      <p>{{ waiting() }}</p>
    }
    <div class="cluster">
      @if (answered().length && conversation().isListingPublished) {
        <button
          type="button"
          class="btn small"
          [disabled]="room.writes.disabled()"
          (click)="addToListing(conversation().questions)"
        >
          {{ t().add }}
        </button>
      }
      <button type="button" class="btn small" [class.plain]="!waiting()" (click)="open()">
        {{ waiting() ? t().answer : t().change }}
      </button>
    </div>
  </section>
}

<kv-sheet [(open)]="isOpen" [heading]="t().missing">
  @for (field of fields(); track field.name) {
    @if (field.options; as options) {
      <kv-chips-field clearable [field]="field.choice" [label]="field.label" [options]="options" />
    } @else {
      <kv-number-field
        [field]="field.number"
        [label]="field.label"
        [unit]="field.unit"
        [signed]="field.name === 'floor'"
      />
    }
  }
  @if (conversation().isListingPublished) {
    <button slot="bar" type="button" class="btn soft" [disabled]="cannotSend()" (click)="addTyped()">
      {{ t().add }}
    </button>
  }
  <button slot="bar" type="button" class="btn primary" [disabled]="cannotSend()" (click)="send()">
    {{ t().send }}
  </button>
</kv-sheet>
