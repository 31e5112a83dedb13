import { booleanAttribute, Component, input } from '@angular/core';
import type { DeskCounts } from '#shared/desk/overview';
import { injectTexts } from '../language/current-language';
import { CuratorNav } from './curator-nav';
import { Page } from './page';
import { injectIsWide } from './viewport';

const texts = { heading: { en: 'Curator queue', ru: 'Куратор' } };

/** The frame of the curator's tabs, so that their navigation stays in one place. */
@Component({
  selector: 'kv-curator-page',
  template: `
    <kv-page
      width="full"
      [heading]="t().heading"
      [hideHeading]="isWide()"
      [fill]="fill()"
      [refresh]="refresh()"
      [endless]="endless()"
    >
      <kv-curator-nav slot="header" [counts]="counts()" />
      <div [class]="fill() ? 'filled' : 'stack ' + width()"><ng-content /></div>
      <ng-content select="[slot=bar]" ngProjectAs="[slot=bar]" />
    </kv-page>
  `,
  styles: `
    :host,
    .filled {
      display: contents;
    }
    .stack {
      width: 100%;
      max-width: 46rem;
      margin-inline: auto;
    }
    .wide {
      max-width: 72rem;
    }
  `,
  imports: [Page, CuratorNav],
})
export class CuratorPage {
  readonly counts = input<DeskCounts>();
  readonly refresh = input<() => Promise<unknown>>();
  readonly width = input<'column' | 'wide'>('column');
  readonly endless = input(false);
  readonly fill = input(false, { transform: booleanAttribute });

  protected readonly t = injectTexts(texts);
  protected readonly isWide = injectIsWide();
}
