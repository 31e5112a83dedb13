import { EARTH_RADIUS_KM, RADIANS, type Point } from '#shared/search/geometry';

/** A point on the unit sphere. The chord between two of them grows with their distance and needs no trigonometry. */
export interface Vector {
  x: number;
  y: number;
  z: number;
}

/** The points near a centre. Its edge lies between two squared chords. */
export interface Ball {
  centre: Vector;
  inner: number;
  outer: number;
}

/** About 6 m: well above what single precision loses. Anything this near a limit is refined by the exact formula. */
const CHORD_ERROR = 1e-6;

export function vectorOf({ lat, lon }: Point): Vector {
  const across = Math.cos(lat * RADIANS);
  return { x: across * Math.cos(lon * RADIANS), y: across * Math.sin(lon * RADIANS), z: Math.sin(lat * RADIANS) };
}

export function squaredChord(vectors: Float32Array, slot: number, from: Vector): number {
  const x = (vectors[slot * 3] ?? 0) - from.x;
  const y = (vectors[slot * 3 + 1] ?? 0) - from.y;
  const z = (vectors[slot * 3 + 2] ?? 0) - from.z;
  return x * x + y * y + z * z;
}

function chordOf(km: number): number {
  return 2 * Math.sin(Math.max(0, Math.min(km / EARTH_RADIUS_KM, Math.PI)) / 2);
}

/** A squared chord below this is surely shorter than the distance. */
export function surelyWithin(km: number): number {
  return Math.max(0, chordOf(km) - CHORD_ERROR) ** 2;
}

/** A squared chord above this is surely longer than the distance. */
export function surelyBeyond(km: number): number {
  return (chordOf(km) + CHORD_ERROR) ** 2;
}
