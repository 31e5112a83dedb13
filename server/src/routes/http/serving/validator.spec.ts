import { parse } from 'node:querystring';
import { expect, it } from 'vitest';
import { MapQuery, SearchQuery } from '#shared/search/search-api';
import { validator } from './validator.ts';

it.each([
  '',
  'city=Тверь&types=office,retail&areaFrom=60&limit=5&q=&unknown=1&__proto__=x&constructor=y',
  'zoom=5&bbox=30,50,40,60&tenanted=false',
  'zoom=5',
  'areaFrom=90&areaTo=60&lat=55',
  'areaFrom=many&dealKind=gift&sort=distance',
  'city=Тверь&city=Тула',
])('reads or refuses the search «%s» as its whole schema does', (text) => {
  for (const schema of [SearchQuery, MapQuery]) {
    const [quick, whole] = ['querystring', 'body'].map((httpPart) => validator({ schema, httpPart })(parse(text)));
    expect(quick?.value).toEqual(whole?.value);
    expect(quick?.error?.message).toBe(whole?.error?.message);
  }
});
