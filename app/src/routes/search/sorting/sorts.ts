import type { Text } from '#shared/language/language';
import { DEFAULT_SORT, defaultOrder, type Order, type SearchFilter, type Sort } from '#shared/search/search-filter';

export const sortNames: Record<Sort, Record<Order | 'name', Text>> = {
  distance: {
    name: { en: 'Distance', ru: 'По расстоянию' },
    asc: { en: 'Nearest first', ru: 'Сначала ближние' },
    desc: { en: 'Farthest first', ru: 'Сначала дальние' },
  },
  popularity: {
    name: { en: 'Popularity', ru: 'По популярности' },
    asc: { en: 'Least popular first', ru: 'Менее популярные' },
    desc: { en: 'Most popular first', ru: 'Сначала популярные' },
  },
  area: {
    name: { en: 'Area', ru: 'По площади' },
    asc: { en: 'Smallest first', ru: 'Сначала небольшие' },
    desc: { en: 'Largest first', ru: 'Сначала большие' },
  },
  price: {
    name: { en: 'Price', ru: 'По цене' },
    asc: { en: 'Cheapest first', ru: 'Сначала дешевле' },
    desc: { en: 'Dearest first', ru: 'Сначала дороже' },
  },
  pricePerM2: {
    name: { en: 'Price per m²', ru: 'По цене за м²' },
    asc: { en: 'Cheapest per m²', ru: 'Дешевле за м²' },
    desc: { en: 'Dearest per m²', ru: 'Дороже за м²' },
  },
  allInPrice: {
    name: { en: 'All-in price', ru: 'По цене «всё включено»' },
    asc: { en: 'Cheapest all-in', ru: 'Дешевле с расходами' },
    desc: { en: 'Dearest all-in', ru: 'Дороже с расходами' },
  },
  yield: {
    name: { en: 'Yield', ru: 'По доходности' },
    asc: { en: 'Lowest yield first', ru: 'Доходность ниже' },
    desc: { en: 'Highest yield first', ru: 'Доходность выше' },
  },
  newest: {
    name: { en: 'Newest', ru: 'По дате' },
    asc: { en: 'Oldest first', ru: 'Сначала старые' },
    desc: { en: 'Newest first', ru: 'Сначала новые' },
  },
};

export function sortInUse({ sort = DEFAULT_SORT, order = defaultOrder(sort) }: SearchFilter): {
  sort: Sort;
  order: Order;
} {
  return { sort, order };
}
