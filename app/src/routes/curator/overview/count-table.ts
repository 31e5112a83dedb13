import { Component, input } from '@angular/core';
import { NumberPipe } from '../../../shared/language/pipes';

export interface CountRow {
  label: string;
  counts: number[];
}

/** Where its columns do not fit, each row becomes a block in which every figure has its name. */
@Component({
  selector: 'kv-count-table',
  imports: [NumberPipe],
  styleUrl: './count-table.scss',
  template: `
    <table [class.many]="columns().length > 3">
      <thead>
        <tr>
          <th scope="col" class="muted small">{{ corner() }}</th>
          @for (column of columns(); track column) {
            <th scope="col" class="muted small">{{ column }}</th>
          }
        </tr>
      </thead>
      <tbody>
        @for (row of rows(); track $index) {
          <tr>
            <th scope="row" class="user-text">{{ row.label }}</th>
            @for (count of row.counts; track $index) {
              <td [class.muted]="count === 0">
                <span class="name muted small">{{ columns()[$index] }}</span> {{ count | number }}
              </td>
            }
          </tr>
        }
      </tbody>
    </table>
  `,
})
export class CountTable {
  readonly corner = input.required<string>();
  readonly columns = input.required<string[]>();
  readonly rows = input.required<CountRow[]>();
}
