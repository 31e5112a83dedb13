import type { Review } from '#shared/desk/review';
import type { Language } from '#shared/language/language';
import { formatFact } from '#shared/listings/fact-format';
import { FACT_GROUPS } from '#shared/listings/fact-groups';
import { factLabels } from '#shared/listings/fact-texts';
import { fullAddress } from '#shared/listings/headline';
import type { FactName } from '#shared/listings/listing-facts';
import { offererNames } from '#shared/listings/listing-texts';
import type { EvidenceKind } from '#shared/trust/evidence';
import type { ViewedDocument } from '../../../shared/documents/document-viewer';

const PROVED_BY: Record<EvidenceKind, FactName[]> = {
  egrn: ['areaM2', 'floor', 'cadastralNumber', 'cadastralValue'],
  lease: ['areaM2', ...FACT_GROUPS.tenant],
  other: ['areaM2', 'floor'],
};

/** What the submission claims and a document of this kind can prove, to read beside it. */
export function factsToVerify(
  kind: EvidenceKind,
  { listing, owner }: Review,
  language: Language,
): ViewedDocument['facts'] {
  const stated = PROVED_BY[kind].filter((name) => listing[name] !== null);
  return [
    { label: offererNames[listing.offeredBy ?? 'owner'][language], value: owner.name },
    { label: factLabels.address[language], value: fullAddress(listing) },
    ...stated.map((name) => ({ label: factLabels[name][language], value: formatFact(name, listing, language) })),
  ];
}
