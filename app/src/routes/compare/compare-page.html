@let hasTable = table().columns.length > 1;
<kv-page width="wide" [fill]="hasTable" [heading]="t().title" [back]="back()">
  @if (hasTable) {
    <div class="card">
      <div class="scroller" tabindex="0" role="region" [attr.aria-label]="t().title">
        <table [style.--count]="table().columns.length">
          <thead>
            <tr>
              <td></td>
              @for (column of table().columns; track $index) {
                <th scope="col">
                  <a class="link" [routerLink]="column.path" [queryParams]="column.query">
                    @if (column.photo; as photo) {
                      <kv-photo sizes="240px" [photoId]="photo" />
                    }
                    <span class="clamped" [title]="column.title">{{ column.title }}</span>
                  </a>
                </th>
              }
            </tr>
          </thead>
          <tbody>
            @for (row of table().rows; track row.name) {
              <tr>
                <th scope="row">{{ row.name }}</th>
                @for (cell of row.cells; track $index) {
                  <td [class.best]="cell.isBest">
                    {{ cell.text }}
                    @if (cell.isBest) {
                      <span class="visually-hidden">({{ t().best }})</span>
                    }
                  </td>
                }
              </tr>
            }
          </tbody>
        </table>
        <p class="small muted">{{ t().legend }} {{ savedCards().length > 0 ? t().cardsOnly : '' }}</p>
      </div>
    </div>
  } @else if (compared.value()) {
    <kv-empty-state [icon]="icon" [heading]="t().tooFew" [text]="t().advice">
      <a class="btn primary" [routerLink]="back()">{{ t().choose }}</a>
    </kv-empty-state>
  } @else {
    <kv-read-state [read]="compared" />
  }
</kv-page>
