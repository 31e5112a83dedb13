/** Numbers the buildings from 1, alike for all shards, since one building's units may lie in several. */
export class BuildingNumbers {
  readonly ids: string[] = [];
  readonly #numbers = new Map<string, number>();

  /** Zero for none. */
  numberOf(id: string | null): number {
    if (!id) return 0;
    const number = this.#numbers.get(id) ?? this.ids.push(id);
    this.#numbers.set(id, number);
    return number;
  }

  /** Zero unless the building has had a published unit. */
  find(id: string): number {
    return this.#numbers.get(id) ?? 0;
  }

  idOf(number: number): string {
    return this.ids[number - 1] ?? '';
  }
}
