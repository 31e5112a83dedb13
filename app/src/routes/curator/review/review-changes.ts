import { Component, computed, input } from '@angular/core';
import type { Change } from 'diff';
import type { LastSeen } from '#shared/desk/review';
import { formatFact } from '#shared/listings/fact-format';
import { factLabels } from '#shared/listings/fact-texts';
import { FACT_NAMES, type FactName, type ListingFacts } from '#shared/listings/listing-facts';
import { withoutFieldRemarks } from '#shared/listings/remarks';
import { evidenceKindNames, type Evidence } from '#shared/trust/evidence';
import { injectLanguage, injectTexts } from '../../../shared/language/current-language';
import { TextPipe } from '../../../shared/language/pipes';
import { changedWords } from './changed-words';
import { ReviewPhotos } from './review-photos';
import { reviewTexts } from './review-texts';

interface Line {
  name: FactName;
  label: string;
  remark?: string;
  values?: { from: string; to: string };
  words?: Change[];
  pictures?: { added: string[]; removed: string[] };
}

const HEADINGS = {
  returned: 'changedSinceReturn',
  approved: 'changedSinceApproval',
  rejected: 'changedSinceArchive',
} as const;

@Component({
  selector: 'kv-review-changes',
  templateUrl: './review-changes.html',
  styleUrl: './review-changes.scss',
  imports: [ReviewPhotos, TextPipe],
})
export class ReviewChanges {
  private readonly language = injectLanguage();
  readonly lastSeen = input.required<LastSeen>();
  readonly listing = input.required<ListingFacts>();
  readonly remark = input<string>();
  readonly newEvidence = input.required<Evidence[]>();

  protected readonly t = injectTexts(reviewTexts);
  protected readonly kindNames = evidenceKindNames;
  protected readonly heading = computed(() => this.t()[HEADINGS[this.lastSeen().decision]]);
  protected readonly generalRemark = computed(() => {
    const { decision, fieldRemarks } = this.lastSeen();
    return decision === 'approved' ? '' : withoutFieldRemarks(this.remark(), fieldRemarks);
  });
  /** What changed, and what was remarked on and left as it was. */
  protected readonly lines = computed(() => {
    const { changed, fieldRemarks } = this.lastSeen();
    return FACT_NAMES.filter((name) => changed.includes(name) || fieldRemarks[name]).map((name): Line => ({
      name,
      label: factLabels[name][this.language()],
      remark: fieldRemarks[name],
      ...(changed.includes(name) && this.changeOf(name)),
    }));
  });

  private changeOf(name: FactName): Partial<Line> {
    const [before, after] = [this.lastSeen().facts, this.listing()];
    if (name === 'title' || name === 'description') return { words: changedWords(before[name], after[name]) };
    if (name !== 'photos' && name !== 'floorPlan') {
      return {
        values: { from: formatFact(name, before, this.language()), to: formatFact(name, after, this.language()) },
      };
    }
    const [was, now] = [[before[name] ?? []].flat(), [after[name] ?? []].flat()];
    return {
      pictures: { added: now.filter((id) => !was.includes(id)), removed: was.filter((id) => !now.includes(id)) },
    };
  }
}
