import { addBit, emptyBits, type Bits } from '../../../utils/bits.ts';

/** Which building each slot is in, and each building's slots as a chain from its last. Dead slots stay in the chains. */
export class Units {
  /** By the index's numbers; zero is none. */
  readonly buildings: Uint32Array;
  readonly inBuildings: Bits;
  highestBuilding = 0;
  readonly #last = new Map<number, number>();
  readonly #before: Int32Array;

  constructor(buildings: Uint32Array) {
    this.buildings = buildings;
    this.inBuildings = emptyBits(buildings.length);
    this.#before = new Int32Array(buildings.length);
  }

  /** Takes in a slot whose building is already written. */
  link(slot: number): void {
    const building = this.buildings[slot] ?? 0;
    if (building === 0) return;
    addBit(this.inBuildings, slot);
    this.#before[slot] = this.lastOf(building);
    this.#last.set(building, slot);
    this.highestBuilding = Math.max(this.highestBuilding, building);
  }

  /** Below zero when the building has no slot here. */
  lastOf(building: number): number {
    return this.#last.get(building) ?? -1;
  }

  /** Below zero after the building's first slot. */
  before(slot: number): number {
    return this.#before[slot] ?? -1;
  }
}
