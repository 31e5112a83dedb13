import { Refusal } from '#shared/http/refusal';
import { shortened } from '../../../utils/plain-text.ts';
import { readXml } from '../files/xml.ts';
import type { RawRow } from '../raw-row.ts';
import { avito } from './avito.ts';
import { cian } from './cian.ts';
import { rowOfOffer, type Feed } from './offer.ts';
import { yandex } from './yandex.ts';

const FEEDS = [yandex, cian, avito];
const MAX_IGNORED_TAGS = 50;

function unknownFeed(root: string): never {
  const text = {
    en: `This XML starts with <${root}>. A feed starts with <realty-feed> (Yandex), <feed> (Cian) or <Ads> (Avito). If it is a table, save it as XLSX`,
    ru: `Этот XML начинается с <${root}>, а фид — с <realty-feed> (Яндекс), <feed> (Циан) или <Ads> (Авито). Если это таблица, сохраните её в XLSX`,
  };
  throw new Refusal('import_unreadable', { text });
}

export function readFeed(xml: string, take: (row: RawRow) => void): { format: Feed['format']; ignoredTags: string[] } {
  const ignored = new Set<string>();
  let format: Feed['format'] | undefined;
  readXml(xml, (root) => {
    const feed = FEEDS.find((each) => each.root === root) ?? unknownFeed(root.slice(0, 40));
    format = feed.format;
    return (item) => {
      if (item.name !== feed.item) return;
      const offer = feed.offerOf(item);
      const units = feed.unitsOf?.(item, offer) ?? [];
      for (const tag of offer.skip ? [] : item.unreadTags()) {
        if (ignored.size < MAX_IGNORED_TAGS) ignored.add(shortened(tag, 80));
      }
      for (const each of units.length > 0 ? units : [offer]) take(rowOfOffer(item.line, each));
    };
  });
  return { format: format ?? unknownFeed('…'), ignoredTags: [...ignored] };
}
