import type { Point } from '#shared/search/geometry';

export interface Town extends Point {
  name: string;
  latinName: string;
  region: string;
  population: number;
}

/** Roughly how far a town's streets reach from its centre: 19 km for Moscow, 3 km for a town of 250,000. */
export function townRadiusKm({ population }: Town): number {
  return Math.max(1.5, Math.sqrt(population) / 170);
}
