import { addBit } from '../../../utils/bits.ts';
import { BuildingNumbers } from '../building-numbers.ts';
import { roomFor } from '../churn.ts';
import { ENTRY_COLUMNS, entryOf, NUMBER_FIELDS, RANKED_FIELDS, type EntryRow, type NumberField } from '../entry.ts';
import { keyOf, labelOf, PLACES_PER_SLOT, runTogether } from '../gazetteer.ts';
import { compactShard } from '../shards/compaction.ts';
import { groupOf } from '../shards/groups.ts';
import { ID_WORDS, packId } from '../shards/id-column.ts';
import { Numbers } from '../shards/numbers.ts';
import { packTerms } from '../shards/packed-terms.ts';
import { blankShard } from '../shards/resizing.ts';
import { shardToBytes, type ShardBytes } from '../shards/shard-bytes.ts';
import type { LooseShard } from '../shards/shard.ts';
import { GatheredTerms } from './gathered-terms.ts';

/** Gathers a whole shard's listings and then sorts each number once, where an index would rank each listing as it came. */
class Gathering {
  readonly #ids: string[] = [];
  readonly #numbers = Object.fromEntries(NUMBER_FIELDS.map((field) => [field, [] as number[]])) as Record<
    NumberField,
    number[]
  >;
  readonly #terms = new GatheredTerms();
  readonly #groups: number[] = [];
  readonly #places: number[] = [];
  readonly #labels: string[] = [];
  readonly #placeNumbers = new Map<string, number>();
  readonly #buildings: number[] = [];
  readonly #buildingNumbers = new BuildingNumbers();

  add(row: EntryRow): void {
    const { id, numbers, terms, places, buildingId } = entryOf(row);
    this.#groups.push(groupOf(row.type, !Number.isNaN(numbers.minAreaM2)));
    this.#ids.push(id);
    for (const field of NUMBER_FIELDS) this.#numbers[field].push(numbers[field]);
    this.#terms.addSlot(terms);
    for (let part = 0; part < PLACES_PER_SLOT; part++) {
      const place = places[part];
      this.#places.push(place ? this.#numberOf(labelOf(place)) : 0);
    }
    this.#buildings.push(this.#buildingNumbers.numberOf(buildingId));
  }

  toBytes(): ShardBytes {
    const shard = this.#toShard();
    const data = compactShard({ shard, groups: Uint8Array.from(this.#groups), room: roomFor(shard.size) });
    return shardToBytes({ ...data, labels: runTogether(this.#labels), buildingIds: this.#buildingNumbers.ids });
  }

  #numberOf(label: string): number {
    const key = keyOf(label);
    let number = this.#placeNumbers.get(key);
    if (!number) this.#placeNumbers.set(key, (number = this.#labels.push(label)));
    return number;
  }

  #toShard(): LooseShard {
    const size = this.#ids.length;
    const shard = { ...blankShard(size + 1), size, terms: packTerms(this.#terms.inOrder(), size) };
    for (const [slot, id] of this.#ids.entries()) {
      shard.ids.set(packId(id), slot * ID_WORDS);
      addBit(shard.alive, slot);
    }
    shard.lats.set(this.#numbers.lat);
    shard.lons.set(this.#numbers.lon);
    shard.places.set(this.#places);
    shard.buildings.set(this.#buildings);
    for (const field of RANKED_FIELDS) {
      const [values, column] = [this.#numbers[field], new Numbers(field, shard.numbers[field])];
      const stated: number[] = [];
      values.forEach((value, slot) => {
        column.set(slot, value);
        if (!Number.isNaN(value)) stated.push(slot);
      });
      shard.rankings[field].set(stated.sort((a, b) => (values[a] ?? 0) - (values[b] ?? 0)));
      shard.rankings[field] = shard.rankings[field].subarray(0, stated.length + shard.lats.length - size);
    }
    return shard;
  }
}

const BLANK_ROW: Record<string, unknown> = Object.fromEntries(ENTRY_COLUMNS.map((column) => [column, null]));

function rowOf(json: string): EntryRow {
  const [values, row] = [JSON.parse(json) as unknown[], { ...BLANK_ROW }];
  ENTRY_COLUMNS.forEach((column, at) => (row[column] = values[at]));
  return row as EntryRow;
}

/** Makes shards, one after another, from their listings. */
export class ShardBuilder {
  #gathering = new Gathering();

  /** Takes some more rows, each as a JSON array of `ENTRY_COLUMNS`. An empty batch ends the shard, and is answered with it. */
  take(rows: readonly string[]): ShardBytes | undefined {
    const gathering = this.#gathering;
    for (const row of rows) gathering.add(rowOf(row));
    if (rows.length > 0) return undefined;
    this.#gathering = new Gathering();
    return gathering.toBytes();
  }
}
