import type { Language } from '#shared/language/language';
import { factLabels } from '#shared/listings/fact-texts';
import type { FieldRemarks } from '#shared/listings/listing';
import { FACT_NAMES } from '#shared/listings/listing-facts';
import { withoutFieldRemarks } from '#shared/listings/remarks';

/** A curator's general remark, then each one on a field with that field's label. */
export function remarkLines(
  remark: string | null | undefined,
  onFields: FieldRemarks,
  language: Language,
): { label?: string; text: string }[] {
  const labelled = FACT_NAMES.map((name) => ({ label: factLabels[name][language], text: onFields[name] ?? '' }));
  return [{ text: withoutFieldRemarks(remark, onFields) }, ...labelled].filter(({ text }) => text);
}
