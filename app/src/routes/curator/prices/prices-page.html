@let chosenCount = desk.chosen().length;
@let progress = desk.progress();
<kv-curator-page width="wide" [counts]="counts()" [refresh]="desk.read.reload" [endless]="chosenCount > 0">
  @if (desk.read.items().length > 0 || desk.words() || desk.q()) {
    <div class="cluster tools">
      <input
        #words
        class="control"
        type="search"
        maxlength="200"
        [value]="desk.words()"
        [placeholder]="t().search"
        [attr.aria-label]="t().search"
        (input)="desk.words.set(words.value)"
      />
      <label class="tick">
        <input
          type="checkbox"
          [checked]="chosenCount > 0"
          [indeterminate]="chosenCount > 0 && chosenCount < desk.read.items().length"
          [disabled]="desk.write.busy() || chosenCount + desk.plain().length === 0"
          (change)="desk.togglePlain()"
        />
        {{ chosenCount > 0 ? t().selected(chosenCount) : t().selectPlain(desk.plain().length) }}
      </label>
    </div>
  }
  <kv-refused-list [(refused)]="desk.refused" />
  <kv-read-state [read]="desk.read" />
  @if (desk.read.items().length > 0) {
    <div class="card flush">
      <table [attr.aria-label]="t().table">
        <thead class="wide-only">
          <tr>
            <th class="ticking" scope="col">
              <span class="visually-hidden">{{ t().select }}</span>
            </th>
            <th scope="col">{{ t().listing }}</th>
            <th scope="col">{{ t().supplier }}</th>
            <th scope="col">{{ t().change }}</th>
            <th scope="col">{{ t().flags }}</th>
          </tr>
        </thead>
        <tbody>
          @for (row of desk.read.items(); track row.id) {
            <tr>
              <td class="ticking">
                <label>
                  <input type="checkbox" [checked]="desk.ticked().has(row.id)" (change)="desk.toggle(row.id)" />
                  <span class="visually-hidden">{{ t().select }} {{ row.listing.title }}</span>
                </label>
              </td>
              <th scope="row">
                <a [routerLink]="screens.listing(row.listingId)">
                  <span class="link clamped">{{ row.listing.title }}</span>
                  <span class="muted small clamped">{{ row.listing.areaM2 | area }} · {{ row.listing.address }}</span>
                </a>
              </th>
              <td class="supplier">
                <span class="clamped">{{ row.supplier.name }}</span>
                <span class="muted small">{{ row.createdAt | ago }}</span>
              </td>
              <td>
                @if (!row.terms.price) {
                  <span class="muted">{{ row.listing.price | price: row.listing.dealKind }}</span>
                }
                <kv-term-changes [request]="row" [dealKind]="row.listing.dealKind" />
              </td>
              <td><kv-price-flags [flags]="row.flags" /></td>
            </tr>
          }
        </tbody>
      </table>
    </div>
    <kv-load-more [list]="desk.read" />
  } @else if (desk.read.value() && desk.q()) {
    <kv-empty-state [heading]="t().noMatches">
      <button class="btn" (click)="desk.words.set('')">{{ t().showAll }}</button>
    </kv-empty-state>
  } @else if (desk.read.value()) {
    <kv-empty-state [icon]="doneIcon" [heading]="t().empty" [text]="t().emptyText" />
  }

  @if (progress !== undefined) {
    <kv-progress-bar slot="bar" [share]="progress" [label]="t().working" />
  }
  @if (chosenCount > 0 && progress === undefined) {
    <button slot="bar" class="btn danger" [disabled]="desk.write.disabled()" (click)="desk.refuse()">
      {{ t().refuse }}
    </button>
  }
  @if (chosenCount > 0 && progress === undefined) {
    <button slot="bar" class="btn primary" [disabled]="desk.write.disabled()" (click)="desk.approve()">
      {{ t().approve }} · {{ chosenCount | number }}
    </button>
  }
</kv-curator-page>
