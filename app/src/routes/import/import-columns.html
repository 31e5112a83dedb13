<section class="card">
  <div class="row">
    <h2>{{ t().columns }}</h2>
    <span class="muted small">{{ t().columnsTaken(takenCount(), columns().length) }}</span>
  </div>
  <ul class="cluster">
    @for (column of headers().slice(0, 24); track column.key) {
      <li class="chip" [class.action]="column.field">
        @if (column.field) {
          {{ column.header || t().noHeader }}
          @if (!column.header.toLowerCase().startsWith(names()[column.field].toLowerCase())) {
            → {{ names()[column.field] }}
          }
        } @else {
          <s>{{ column.header || t().noHeader }}</s>
          <span class="visually-hidden">{{ t().leaveOut }}</span>
        }
      </li>
    }
  </ul>
  <button class="btn" [disabled]="current.disabled()" (click)="edit()">{{ t().changeColumns }}</button>
</section>

<kv-sheet [(open)]="isOpen" [heading]="t().columns">
  @if (isOpen()) {
    @for (layout of editors(); track $index) {
      @if (editors().length > 1) {
        <h3>{{ layout.sheets }}</h3>
      }
      @for (column of layout.columns; track $index) {
        <kv-select-field
          [field]="column.field"
          [label]="column.header || t().noHeader"
          [hint]="column.sample"
          [options]="fieldOptions()"
          [emptyLabel]="t().leaveOut"
        />
      }
    }
  }
  <button slot="bar" class="btn primary" (click)="apply()">{{ t().apply }}</button>
</kv-sheet>
