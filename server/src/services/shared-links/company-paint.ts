import type { Company, RegistryEntry } from '#shared/companies/company';
import { companyPageTexts, companyTexts, REGISTRY_FIELDS, registryTexts } from '#shared/companies/company-texts';
import { translate, type Language } from '#shared/language/language';
import { formatNumber } from '#shared/language/numbers';
import type { SearchCard } from '#shared/search/search-results';
import { MOSCOW_ZONE } from '#shared/time/moscow';
import { html, type Html } from '../../utils/html.ts';
import { paintedGrid } from './card-paint.ts';
import { screenPaint } from './screen-paint.ts';

function longDay(instant: string, language: Language): string {
  const style = { dateStyle: 'long', timeZone: MOSCOW_ZONE } as const;
  return new Date(instant).toLocaleDateString(language === 'en' ? 'en-GB' : language, style).replace(/\sг\./, '');
}

function registryRows(entry: Partial<RegistryEntry>, language: Language): Html {
  const t = translate(registryTexts, language);
  const known = REGISTRY_FIELDS.filter((name) => entry[name]);
  // prettier-ignore
  return html`<div class="stack">
    ${known.map((name) => html`<p class="user-text"><span class="muted small">${t[name]}</span><br />${entry[name] ?? ''}</p>`)}
    ${entry.isActive === false && html`<p class="text-danger">${t.inactive}</p>`}
  </div>`;
}

/** The top of a company's screen. A browser test compares the two. */
export function companyPaint(company: Company, cards: SearchCard[], language: Language): Html {
  const t = translate({ ...companyTexts, ...companyPageTexts }, language);
  const { name, inn, verifiedAt, registry, createdAt, publishedCount } = company;
  const standing = verifiedAt ? `${t.verifiedOn} ${longDay(verifiedAt, language)}` : t.onlyClaimed;
  // prettier-ignore
  return screenPaint(t.company, html`
    <section class="card">
      <h2 class="user-text" style="font-size: 1.25rem">${name}</h2>
      <p class="cluster"><span class="muted">${t.inn} ${inn}</span>${verifiedAt ? html`<span class="chip checked done">${t.verified}</span>` : html`<span class="chip">${t.unverified}</span>`}</p>
      ${registry ? registryRows(registry, language) : false}
      <p class="muted small">${t.since} ${longDay(createdAt, language)}<br />${standing}</p>
    </section>
    <h2 class="section-title">${t.listings} · ${formatNumber(publishedCount, language)}</h2>
    ${paintedGrid(cards, language)}`);
}
