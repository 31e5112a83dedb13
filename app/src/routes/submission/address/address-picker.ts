import { Component, computed, effect, inject, input, linkedSignal, output, signal, untracked } from '@angular/core';
import { catchError, firstValueFrom, of, switchMap, timer } from 'rxjs';
import type { Text } from '#shared/language/language';
import type { ListingFacts } from '#shared/listings/listing-facts';
import type { Place } from '#shared/places/place';
import { placesApi } from '#shared/places/places-api';
import type { Point } from '#shared/search/geometry';
import { Api } from '../../../services/api/api';
import { injectRead } from '../../../services/api/read';
import { readCoordinates } from '../../../utils/read-coordinates';
import { fieldOf } from '../../../shared/forms/field-of';
import { FieldProblem } from '../../../shared/forms/field-problem';
import type { Problem } from '../../../shared/forms/form';
import { TextField } from '../../../shared/forms/text-field';
import { injectTexts } from '../../../shared/language/current-language';
import { samePoint } from '../../../shared/map/camera';
import { PinMap } from '../../../shared/map/pin-map';
import { AddressField, TYPING_PAUSE_MS } from './address-field';
import { addressTexts } from './address-texts';

type Location = Pick<ListingFacts, keyof Place>;

const NO_POINT = { lat: null, lon: null, pointSource: null };

/** «Тверская, 7, офис 2» is in the building «Тверская, 7», and «Тверская, 75» is not. */
function isSameBuilding(typed: string, found: string): boolean {
  const at = typed.indexOf(found);
  return at >= 0 && !/[\p{L}\d/]/u.test(typed.charAt(at + found.length));
}

/** Sets a listing's address, city and point: from a suggestion, a town's name, the pin or pasted coordinates. */
@Component({
  selector: 'kv-address-picker',
  templateUrl: './address-picker.html',
  styles: 'kv-pin-map { height: 15rem; margin-bottom: 6px; }',
  host: { class: 'stack' },
  imports: [AddressField, TextField, FieldProblem, PinMap],
})
export class AddressPicker {
  readonly value = input.required<Location>();
  readonly problems = input<Partial<Record<'address' | 'city' | 'point' | 'coordinates', Problem>>>({});
  readonly changed = output<Partial<Location>>();
  /** The typed coordinates are no point, so the one on the map is not what the owner means. */
  readonly unreadable = output<Text | undefined>();

  private readonly api = inject(Api);
  /** The text that a found point stands for. */
  private foundAddress: string | undefined;
  /** A city that agreed with the pin follows it; one that the owner typed against it stays. */
  private namedCity = '';
  /** The same goes for an address that we took from the pin. */
  private namedAddress = '';
  /** A pin that was moved before we knew whether the city agreed with it. */
  private readonly leftPin = signal<Point | null>(null);
  /** The pin was placed after a suggestion was picked, whose confirmation may still be on its way. */
  protected isPinNewer = false;
  protected readonly t = injectTexts(addressTexts);
  protected readonly isTypingCoordinates = signal(false);

  protected readonly point = computed(
    () => {
      const { lat, lon } = this.value();
      return lat === null || lon === null ? null : { lat, lon };
    },
    { equal: samePoint },
  );

  protected readonly described = injectRead(() => {
    const query = this.point();
    return query && timer(TYPING_PAUSE_MS).pipe(switchMap(() => this.api.call(placesApi.describe, { query })));
  });

  private readonly atLeftPin = injectRead(() => {
    const query = this.leftPin();
    return query && this.api.call(placesApi.describe, { query });
  });

  private readonly coordinates = linkedSignal<Point | null, string>({
    source: this.point,
    computation: (point, previous) => {
      if (previous && point && samePoint(point, readCoordinates(previous.value) ?? null)) return previous.value;
      return point && untracked(this.value).pointSource === 'manual' ? `${point.lat}, ${point.lon}` : '';
    },
  });

  /** The house under a placed pin, while the address names another. */
  protected readonly houseAtPin = computed(() => {
    const [house, { address, pointSource }] = [this.described.value()?.address, this.value()];
    return house && pointSource === 'manual' && !isSameBuilding(address, house) ? house : undefined;
  });

  private readonly isUnreadable = computed(() => !!this.coordinates().trim() && !readCoordinates(this.coordinates()));

  protected readonly fields = {
    address: fieldOf(
      () => this.value().address,
      (text) => this.typeAddress(text),
      () => this.problems().address,
    ),
    city: fieldOf(
      () => this.value().city,
      (city) => this.changed.emit({ city }),
      () => this.problems().city,
    ),
    coordinates: fieldOf(
      this.coordinates,
      (text) => this.typeCoordinates(text),
      () =>
        this.isUnreadable() && (!this.isTypingCoordinates() || this.problems().coordinates)
          ? this.t().unreadable
          : undefined,
    ),
  };

  constructor() {
    effect(() => {
      const [described, leftCity] = [this.described.value(), this.atLeftPin.value()?.city];
      const { city, pointSource } = untracked(this.value);
      if (!described?.isInServiceArea || pointSource !== 'manual') return;
      if (!['', this.namedCity, leftCity, described.city].includes(city)) return;
      this.namedCity = described.city;
      if (city !== described.city) this.changed.emit({ city: described.city });
    });
    effect(() => {
      const house = this.described.value()?.address;
      const { address, pointSource } = untracked(this.value);
      if (house && pointSource === 'manual' && ['', this.namedAddress].includes(address)) this.takeAddress(house);
    });
    effect(() => this.unreadable.emit(this.isUnreadable() ? addressTexts.unreadable : undefined));
  }

  protected use(place: Place): void {
    this.foundAddress = place.address;
    const { city, pointSource } = this.value();
    // The town's centre is no better than the pin that the owner has already placed in that town.
    const isPinBetter = pointSource === 'manual' && place.pointSource === 'town' && place.city === city;
    this.changed.emit(isPinBetter || this.isPinNewer ? { address: place.address } : place);
  }

  protected takeAddress(address: string): void {
    this.namedAddress = address;
    this.changed.emit({ address });
  }

  protected placePin(point: Point): void {
    const { city, pointSource } = this.value();
    if (pointSource === 'manual' && !['', this.namedCity].includes(city))
      this.leftPin.update((pin) => pin ?? this.point());
    this.isPinNewer = true;
    this.changed.emit({ ...point, pointSource: 'manual' });
  }

  protected async centreOnCity(): Promise<void> {
    const name = this.value().city.trim();
    const needsPoint = (): boolean => !this.point() || this.value().pointSource === 'town';
    if (!name || !needsPoint()) return;
    const reply = await firstValueFrom(
      this.api.call(placesApi.town, { query: { name } }).pipe(catchError(() => of(undefined))),
    );
    if (reply?.town && needsPoint() && this.value().city.trim() === name)
      this.changed.emit({ ...reply.town, pointSource: 'town' });
  }

  /** A found address may get an office number, and a picked town a street, but another place must not keep their point. */
  private typeAddress(address: string): void {
    const { address: before, city, pointSource } = this.value();
    this.foundAddress ??= before;
    const isAnotherBuilding = pointSource === 'address' && !isSameBuilding(address, this.foundAddress);
    const isAnotherTown = before.includes(city) && !address.includes(city);
    const losesPoint = isAnotherBuilding || (pointSource === 'town' && isAnotherTown);
    this.changed.emit({
      address,
      ...(losesPoint && NO_POINT),
      ...(isAnotherTown && pointSource !== 'manual' && { city: '' }),
    });
  }

  private typeCoordinates(text: string): void {
    this.coordinates.set(text);
    const point = readCoordinates(text);
    if (point) this.placePin(point);
  }
}
