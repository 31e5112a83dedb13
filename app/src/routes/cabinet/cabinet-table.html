@let selectedCount = list.selected().size;
@let ordering = list.ordering();
<table [attr.aria-label]="t().title" [class.outdated]="list.read.isOutdated()">
  <thead>
    <tr>
      <th scope="col" class="ticking">
        <label>
          <input
            type="checkbox"
            [checked]="selectedCount > 0"
            [indeterminate]="selectedCount > 0 && selectedCount < list.count()"
            [disabled]="list.write.disabled()"
            (change)="list.toggleAll()"
          />
          <span class="visually-hidden">
            {{ selectedCount > 0 ? t().selected(selectedCount) : t().selectAll(list.count()) }}
          </span>
        </label>
      </th>
      @for (column of columns(); track column.sort) {
        @let isSorted = ordering.sort === column.sort;
        <th
          scope="col"
          [class]="'by-' + column.sort"
          [class.figure]="!column.isText"
          [attr.aria-sort]="isSorted ? (ordering.order === 'asc' ? 'ascending' : 'descending') : null"
        >
          <button data-repeats [title]="column.name" (click)="sortBy(column)">
            @if (column.icon) {
              <ion-icon aria-hidden="true" [icon]="column.icon" />
            }
            <span [class.visually-hidden]="column.icon">{{ column.name }}</span>
            @if (isSorted) {
              <ion-icon aria-hidden="true" [icon]="icons[ordering.order]" />
            }
          </button>
        </th>
      }
      @if (team.isMember()) {
        <th scope="col" class="responsible">{{ team.t().responsible }}</th>
      }
      <td class="more"></td>
    </tr>
  </thead>
  <tbody [inert]="list.read.isOutdated()">
    @for (listing of list.read.items(); track listing.id) {
      <tr>
        <td class="ticking">
          <label>
            <input type="checkbox" [checked]="list.selected().has(listing.id)" (change)="list.toggle(listing)" />
            <span class="visually-hidden">{{ t().select }} {{ listing.title }}</span>
          </label>
        </td>
        <th scope="row">
          @let todo = todoOf(listing);
          <a class="truncate" [routerLink]="screenOfMine(listing)" [title]="todo ?? listing.address">
            <b>{{ listing.title || t().untitled }}</b>&ngsp;
            <span class="small" [class]="todo ? 'text-waiting' : 'muted'">{{ todo ?? listing.address }}</span>
          </a>
        </th>
        <td><kv-status-chip [status]="listing.status" /></td>
        <td class="figure">{{ listing.areaM2 | area }}</td>
        <td class="figure"><kv-price-cell [listing]="listing" /></td>
        <td class="figure by-pricePerM2">{{ listing.pricePerM2 | money }}</td>
        <td class="figure">{{ listing.viewCount | number }}</td>
        <td class="figure by-favouriteCount">{{ listing.favouriteCount | number }}</td>
        <td class="figure">{{ listing.requestCount | number }}</td>
        <td class="figure muted small by-updatedAt">{{ listing.updatedAt | date }}</td>
        @if (team.isMember()) {
          <td class="responsible small">
            @if (listing.actions.includes('assign')) {
              <button class="truncate" [disabled]="list.write.disabled()" (click)="team.assign([listing])">
                {{ team.responsibleFor(listing) }}
                <span class="visually-hidden">{{ team.t().assign }}: {{ listing.title }}</span>
              </button>
            } @else {
              <p class="muted truncate">{{ team.responsibleFor(listing) }}</p>
            }
          </td>
        }
        <td class="more">
          @if (mayManage(listing)) {
            <button class="icon-btn" [attr.aria-label]="t().more + ' ' + listing.title" (click)="opened.emit(listing)">
              <ion-icon aria-hidden="true" [icon]="icons.more" />
            </button>
          }
        </td>
      </tr>
    }
  </tbody>
</table>
<kv-load-more [list]="list.read" />
