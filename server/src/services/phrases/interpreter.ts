import { lazily } from '#shared/language/lazily';
import type { Interpretation } from '#shared/phrases/interpretation';
import { lexiconOfTowns, LocalPlaces } from '#shared/phrases/place-names';
import { readPhrase } from '#shared/phrases/read-phrase';
import { SECOND } from '#shared/time/durations';
import type { Core } from '../../shared/core.ts';
import { atlasOf, type City } from '../city/atlas.ts';
import { placesOfCity } from '../city/whereabouts.ts';
import { allTowns } from '../places/towns.ts';
import type { PlaceRegister, Search } from '../search/search.ts';

/** A city is loaded once in a long while, and a phrase is read at every pause in typing. */
const ASK_FOR_CITIES_EVERY = 5 * SECOND;

const towns = lazily(() => lexiconOfTowns(allTowns()));

/** Reads phrases with the names that this installation knows. It learns each name once, and forgets none until a restart. */
export class Interpreter {
  readonly #needs: Pick<Core, 'db' | 'clock'> & { search: Search };
  readonly #local = new LocalPlaces();
  readonly #learntCities = new WeakSet<City>();
  /** How many of a register's places have been learnt. Search starts a new register when it loads anew. */
  readonly #learntPlaces = new WeakMap<PlaceRegister, number>();
  #citiesAskedAt = -Infinity;

  constructor(needs: Pick<Core, 'db' | 'clock'> & { search: Search }) {
    this.#needs = needs;
  }

  async interpret(phrase: string): Promise<Interpretation> {
    await this.#learnCities();
    return this.#needs.search.consult(({ register, finds }) => {
      this.#learnPlaces(register);
      return readPhrase(phrase, { towns: towns(), local: this.#local, finds });
    });
  }

  async #learnCities(): Promise<void> {
    const now = this.#needs.clock.now().getTime();
    if (Math.abs(now - this.#citiesAskedAt) < ASK_FOR_CITIES_EVERY) return;
    for (const city of await atlasOf(this.#needs.db)) {
      if (!this.#learntCities.has(city)) placesOfCity(city).forEach((place) => this.#local.add(place));
      this.#learntCities.add(city);
    }
    this.#citiesAskedAt = now;
  }

  #learnPlaces(register: PlaceRegister): void {
    const learnt = this.#learntPlaces.get(register) ?? 0;
    const fresh = register.placesAfter(learnt);
    for (const place of fresh) this.#local.add(place);
    this.#learntPlaces.set(register, learnt + fresh.length);
  }
}
