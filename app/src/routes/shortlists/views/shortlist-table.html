<table>
  <thead>
    <tr>
      <th scope="col">{{ t().listing }}</th>
      @for (column of columns(); track column) {
        @let order = sorting()?.column === column ? sorting()?.order : undefined;
        <th scope="col" [attr.aria-sort]="order">
          <button data-repeats (click)="sortBy(column)">
            {{ column.name | text }}
            @if (order) {
              <ion-icon aria-hidden="true" [icon]="icons[order]" />
            }
          </button>
        </th>
      }
    </tr>
  </thead>
  <tbody>
    @for (item of rows(); track item.listingId) {
      <tr>
        <th scope="row">
          <a [routerLink]="screens.listing(item.listingId)">
            <kv-photo class="wide-only" sizes="48px" [photoId]="item.listing.photos[0]" />
            <span class="grow">
              <b class="clamped">{{ item.listing.title }}</b>
              <span class="muted small truncate">{{ item.listing.address }}</span>
            </span>
          </a>
        </th>
        @for (column of columns(); track column) {
          <td>
            @if (column.valueOf(item) === null) {
              <span class="muted">—</span>
            } @else if (column === special.STATUS && item.status) {
              @if (isEditable()) {
                <button (click)="opened.emit(item.listingId)">
                  <kv-item-status-chip opens [status]="item.status" />
                </button>
              } @else {
                <kv-item-status-chip [status]="item.status" />
              }
            } @else if (column === special.PRICE_CHANGE && item.priceChange) {
              <b [class]="item.priceChange < 0 ? 'text-done' : 'text-waiting'">{{ column.textOf(item, language()) }}</b>
            } @else {
              <span [class]="column === special.NOTES ? 'notes small clamped user-text' : ''">{{
                column.textOf(item, language())
              }}</span>
            }
          </td>
        }
      </tr>
    }
    @for (item of gone(); track item.listingId) {
      <tr class="muted">
        <th scope="row">
          <span class="clamped">{{ item.title || t().listing }}</span>
        </th>
        <td [attr.colspan]="columns().length">
          <button (click)="opened.emit(item.listingId)">{{ t().gone }}</button>
        </td>
      </tr>
    }
  </tbody>
</table>
