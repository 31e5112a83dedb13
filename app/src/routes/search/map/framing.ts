import { boxAround, eastward, WHOLE_COUNTRY, type Camera } from '../../../shared/map/camera';
import { cornersOf, countOf, pxPerDegree, type Mark } from './merge-marks';

/** Keeps marks clear of the zoom buttons and the List button. */
export const PADDING = { top: 40, right: 104, bottom: 100, left: 56 };

/** From farther off, an upright phone shows the Arctic and Africa rather than Russia. */
const COUNTRY_VIEW = { zoom: 2, lat: 60, marginPx: 30 };
const PHONE_WIDTH_PX = 600;
const EUROPEAN_RUSSIA_LON = 50;

/** The middle of the band of longitudes, `span` wide, that holds the most listings. */
function busiestLon(marks: readonly Mark[], span: number): number {
  const bands = marks.map((first) => {
    const west = eastward(first.lon);
    const inside = marks.filter(({ lon }) => eastward(lon) >= west && eastward(lon) <= west + span);
    const east = Math.max(...inside.map(({ lon }) => eastward(lon)));
    return { lon: (west + east) / 2, count: inside.reduce((sum, mark) => sum + countOf(mark), 0) };
  });
  return bands.toSorted((a, b) => b.count - a.count)[0]?.lon ?? EUROPEAN_RUSSIA_LON;
}

/** Fits every mark. A phone is too narrow for the whole country, so it shows the part with the most listings. */
export function framing(marks: readonly Mark[], screenWidth: number): Camera {
  const { zoom, lat, marginPx } = COUNTRY_VIEW;
  const degreesIn = (px: number): number => px / pxPerDegree(zoom);
  const lons = marks.map(({ lon }) => eastward(lon));
  const fits = Math.max(...lons) - Math.min(...lons) <= degreesIn(screenWidth - PADDING.left - PADDING.right);
  const isPhone = screenWidth < PHONE_WIDTH_PX;

  if (marks.length > 0 && (fits || !isPhone)) {
    return { box: boxAround(marks.flatMap(cornersOf)), padding: PADDING, maxZoom: 13 };
  }
  if (!isPhone) return WHOLE_COUNTRY;
  return { centre: { lat, lon: busiestLon(marks, degreesIn(screenWidth - 2 * marginPx)) }, zoom };
}
