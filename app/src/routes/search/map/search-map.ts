import { Component, computed, effect, inject, linkedSignal, output, signal, untracked, viewChild } from '@angular/core';
import type { Box } from '#shared/search/geometry';
import { anywhere } from '#shared/search/places';
import { searchApi } from '#shared/search/search-api';
import { withoutGroup } from '#shared/search/search-filter';
import { Api } from '../../../services/api/api';
import { injectRead } from '../../../services/api/read';
import { DeviceLocation } from '../../../services/device/device-location';
import { commonTexts } from '../../../shared/language/common-texts';
import { injectTexts } from '../../../shared/language/current-language';
import { injectIsWide } from '../../../shared/layout/viewport';
import { boxAround, type Camera } from '../../../shared/map/camera';
import type { Footprint } from '../../../shared/map/footprints';
import { GeoMap, type MapPosition } from '../../../shared/map/geo-map';
import { MapMarker } from '../../../shared/map/map-marker';
import { sameSearch, SearchState } from '../search-state';
import { DrawnArea } from './drawn-area';
import { framing, PADDING } from './framing';
import { MapCards } from './map-cards';
import { MapMark } from './map-mark';
import { isPin, mergeMarks, type Mark } from './merge-marks';
import { pointsOf } from './outline';
import { searchMapTexts } from './search-map-texts';

const WORLD: Box = [-180, -90, 180, 90];
/** From here on a cluster is listed, since the closest zoom may not part it. */
const LAST_CLUSTER_ZOOM = 16.5;

/** From afar one cell spans cities that are days apart, so finer ones are asked for. Marks that overlap are joined here. */
const detailAt = (zoom: number): number => (zoom < 5 ? zoom + 2 : zoom);

/** Frames the results until the seeker moves it; from then on its view is a filter of the list. */
@Component({
  selector: 'kv-search-map',
  templateUrl: './search-map.html',
  styleUrl: './search-map.scss',
  imports: [GeoMap, MapMarker, MapMark, MapCards, DrawnArea],
})
export class SearchMap {
  readonly failed = output();

  private readonly api = inject(Api);
  private readonly map = viewChild(GeoMap);
  private readonly view = signal<MapPosition | undefined>(undefined);
  protected readonly state = inject(SearchState);
  protected readonly position = inject(DeviceLocation).position;
  protected readonly t = injectTexts(searchMapTexts);
  protected readonly common = injectTexts(commonTexts);
  protected readonly isWide = injectIsWide();
  protected readonly camera = signal<Camera | undefined>(undefined);
  protected readonly isDrawing = signal(false);
  protected readonly polygon = computed(() => this.state.filter().polygon, {
    equal: (a, b) => String(a) === String(b),
  });

  protected readonly matching = computed(
    () => ({ ...withoutGroup(this.state.query(), 'bbox'), sort: undefined, order: undefined }),
    { equal: sameSearch },
  );
  private readonly area = computed(() => this.state.filter().bbox, { equal: (a, b) => String(a) === String(b) });

  private readonly everywhere = injectRead(
    () =>
      (this.area() ?? this.polygon())
        ? null
        : this.api.call(searchApi.map, { query: { ...this.matching(), bbox: WORLD, zoom: 0 } }),
    { rereads: false },
  );

  protected readonly marks = injectRead(
    () => {
      const view = this.view();
      return view
        ? this.api.call(searchApi.map, { query: { ...this.matching(), bbox: view.bbox, zoom: detailAt(view.zoom) } })
        : null;
    },
    { keepPrevious: true },
  );

  protected readonly shown = computed(() => {
    const marks = this.marks.value();
    return marks ? mergeMarks(marks, untracked(this.view)?.zoom ?? 0) : [];
  });

  protected readonly footprints = computed(() =>
    this.shown().map((mark): Footprint => ({ ...mark, shape: isPin(mark) ? 'wide' : 'round' })),
  );

  protected readonly chosen = linkedSignal<unknown, Mark | undefined>({
    source: this.matching,
    computation: () => undefined,
  });

  /** The cards open on the other half of the map, so that they leave their mark in sight. */
  protected readonly isChosenLow = computed(() => {
    const [, south, , north] = untracked(this.view)?.bbox ?? WORLD;
    return (this.chosen()?.lat ?? north) < (south + north) / 2;
  });

  constructor() {
    effect(() => {
      const box = this.area();
      if (box && String(box) !== String(untracked(this.view)?.bbox)) this.camera.set({ box, padding: 0 });
    });
    effect(() => {
      const polygon = this.polygon();
      if (polygon && !this.area())
        this.camera.set({ box: boxAround(pointsOf(polygon)), padding: PADDING, maxZoom: 17 });
    });
    effect(() => {
      const found = this.everywhere.value();
      if (this.area() || this.polygon() || !(found ?? this.everywhere.failure())) return;
      const marks = found ? [...found.pins, ...found.clusters] : [];
      this.camera.update((camera) => (camera && marks.length === 0 ? camera : framing(marks, innerWidth)));
    });
  }

  protected follow(view: MapPosition): void {
    this.view.set(view);
    if (view.isByUser) this.state.change({ bbox: view.bbox });
  }

  /** The drawn area takes the place of any that were named. */
  protected searchWithin(polygon: number[]): void {
    this.state.set({ ...anywhere(this.state.filter()), polygon });
  }

  protected openMark(mark: Mark): void {
    const zoom = this.view()?.zoom ?? 0;
    if (isPin(mark) || mark.isOnePoint || zoom >= LAST_CLUSTER_ZOOM) this.chosen.set(mark);
    else this.map()?.show({ box: mark.bbox, padding: PADDING, maxZoom: Math.max(14, zoom + 3) }, { isByUser: true });
  }

  protected keyOf(mark: Mark | undefined): string | undefined {
    return mark && (isPin(mark) ? mark.id : mark.bbox.join());
  }
}
