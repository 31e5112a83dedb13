const DEGREES = String.raw`(-?\d{1,3}(?:[.,]\d+)?)\s*(?:°\s*(?:(\d{1,2})\s*['′]\s*(?:(\d{1,2}(?:[.,]\d+)?)\s*(?:"|″|''))?)?)?`;
const PAIR = new RegExp(
  String.raw`^\(?${DEGREES}\s*(N|S|[сю]\.?\s?ш\.?)?(?:\s*[,;]\s*|\s+)${DEGREES}\s*(E|W|[вз]\.?\s?д\.?)?\)?$`,
  'i',
);

function angle([degrees = '', minutes = '0', seconds = '0', side = '']: (string | undefined)[]): number {
  const [whole = 0, ...parts] = [degrees, minutes, seconds].map((text) => Math.abs(Number(text.replace(',', '.'))));
  const size = parts.reduce((sum, part, at) => sum + part / 60 ** (at + 1), whole);
  return Number((degrees.startsWith('-') || /^[swюз]/i.test(side) ? -size : size).toFixed(6));
}

/** Reads latitude and longitude as maps copy them: `55.7577, 37.6115`, `55,7577 37,6115` or `55°45′28″N 37°36′41″E`. */
export function readCoordinates(typed: string): { lat: number; lon: number } | undefined {
  const text = typed.trim().replaceAll('−', '-');
  const match = PAIR.exec(text);
  // Two whole numbers are more likely half a latitude, «55,75», than a place.
  if (!match || /^\d+\D+\d+$/.test(text)) return undefined;
  const [lat, lon] = [angle(match.slice(1, 5)), angle(match.slice(5))];
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { lat, lon } : undefined;
}
