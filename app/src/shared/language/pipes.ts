import { Pipe, type PipeTransform } from '@angular/core';
import type { Text } from '#shared/language/language';
import { formatArea, formatMoney, formatNumber, formatPercent } from '#shared/language/numbers';
import type { DealKind } from '#shared/listings/listing-facts';
import { formatPrice, formatPricePerM2 } from '#shared/listings/listing-texts';
import { injectLanguage } from './current-language';
import { formatAgo, formatDate, type DateStyle } from './dates';

// A pipe that reads the language is impure, or it would keep its old words after a switch.

type Maybe<T> = T | null | undefined;

function orDash<T>(value: Maybe<T>, format: (value: T) => string): string {
  return value === null || value === undefined ? '—' : format(value);
}

@Pipe({ name: 'money' })
export class MoneyPipe implements PipeTransform {
  transform(roubles: Maybe<number>): string {
    return orDash(roubles, formatMoney);
  }
}

@Pipe({ name: 'price', pure: false })
export class PricePipe implements PipeTransform {
  private readonly language = injectLanguage();

  transform(roubles: Maybe<number>, dealKind: DealKind | null): string {
    return orDash(roubles, (value) => formatPrice(value, dealKind, this.language()));
  }
}

@Pipe({ name: 'pricePerM2', pure: false })
export class PricePerM2Pipe implements PipeTransform {
  private readonly language = injectLanguage();

  transform(roubles: Maybe<number>): string {
    return orDash(roubles, (value) => formatPricePerM2(value, this.language()));
  }
}

@Pipe({ name: 'area', pure: false })
export class AreaPipe implements PipeTransform {
  private readonly language = injectLanguage();

  transform(areaM2: Maybe<number>): string {
    return orDash(areaM2, (value) => formatArea(value, this.language()));
  }
}

@Pipe({ name: 'percent', pure: false })
export class PercentPipe implements PipeTransform {
  private readonly language = injectLanguage();

  transform(percent: Maybe<number>, digits?: number): string {
    return orDash(percent, (value) => formatPercent(value, this.language(), digits));
  }
}

@Pipe({ name: 'number', pure: false })
export class NumberPipe implements PipeTransform {
  private readonly language = injectLanguage();

  transform(number: Maybe<number>, mostDigits?: number): string {
    return orDash(number, (value) => formatNumber(value, this.language(), mostDigits));
  }
}

@Pipe({ name: 'date', pure: false })
export class DatePipe implements PipeTransform {
  private readonly language = injectLanguage();

  transform(iso: Maybe<string>, style: DateStyle = 'day', zone?: string): string {
    return orDash(iso, (value) => formatDate(value, this.language(), style, zone));
  }
}

@Pipe({ name: 'ago', pure: false })
export class AgoPipe implements PipeTransform {
  private readonly language = injectLanguage();

  transform(iso: Maybe<string>): string {
    return orDash(iso, (value) => formatAgo(value, this.language()));
  }
}

@Pipe({ name: 'text', pure: false })
export class TextPipe implements PipeTransform {
  private readonly language = injectLanguage();

  /** A plain string is already in the reader's language. */
  transform(text: Maybe<Text | string>): string {
    return typeof text === 'string' ? text : (text?.[this.language()] ?? '');
  }
}
