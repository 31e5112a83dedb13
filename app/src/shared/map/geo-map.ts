import {
  Component,
  computed,
  DestroyRef,
  effect,
  ElementRef,
  inject,
  input,
  output,
  signal,
  untracked,
  viewChild,
  booleanAttribute,
} from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';
import { add, remove } from 'ionicons/icons';
import type { Map as LibraryMap } from 'maplibre-gl';
import { cityApi } from '#shared/city/city-api';
import { API_PREFIX } from '#shared/http/endpoint';
import { isInBox, type Box, type Point } from '#shared/search/geometry';
import type { SiteConfig } from '#shared/site/site-api';
import { injectLanguage, injectTexts } from '../language/current-language';
import { Appearance } from '../layout/appearance';
import { boundsOf, boxOf, pointOf, startingAt, type Camera } from './camera';
import { setFootprints, type Footprint } from './footprints';
import { loadMapLibrary } from './load-map-library';
import type { MapLibrary, MapLook } from './map-library';
import { MapSettings } from './map-settings';
import { mapTexts } from './map-texts';
import { OpenFreeMap } from './open-free-map';
import { watchForFailure } from './watch-for-failure';

export interface MapPosition {
  bbox: Box;
  zoom: number;
  isByUser: boolean;
}

/** A missing worker or a throttled connection gives no error, only silence. */
const STALL_MS = 15_000;
const MOVE_MS = 500;
const MAX_ZOOM = 19;
/** From about here a map without streets looks empty. */
const TOWN_ZOOM = 8;
const TILES_PATH = API_PREFIX + cityApi.tile.path.replace(/:(\w)/g, '{$1}');

/** A map on either library. Put `kv-map-marker`s inside, and remove the map when it has `failed`. */
@Component({
  selector: 'kv-map',
  templateUrl: './geo-map.html',
  styleUrl: './geo-map.scss',
  imports: [IonIcon],
  host: { '[attr.aria-busy]': '!isDrawn()' },
})
export class GeoMap {
  readonly label = input.required<string>();
  /** The map goes there whenever it changes. */
  readonly camera = input.required<Camera>();
  /** Within a page that scrolls, the wheel and one finger scroll the page. */
  readonly inPage = input(false, { transform: booleanAttribute });
  /** Where markers stand, for place names to keep clear of. */
  readonly footprints = input<readonly Footprint[]>([]);
  readonly moved = output<MapPosition>();
  readonly tapped = output<Point>();
  readonly failed = output();
  readonly opened = signal<{ map: LibraryMap; library: MapLibrary } | undefined>(undefined);

  protected readonly t = injectTexts(mapTexts);
  protected readonly icons = { add, remove };
  protected readonly isDrawn = signal(false);
  protected readonly openFreeMap = inject(OpenFreeMap);
  protected readonly lacksStreets = signal(false);
  private readonly canvas = viewChild.required<ElementRef<HTMLElement>>('canvas');
  private readonly destroyRef = inject(DestroyRef);
  private readonly appearance = inject(Appearance);
  private readonly language = injectLanguage();
  private readonly site = inject(MapSettings);
  private readonly streetMap = computed(() => this.site.config()?.streetMap, {
    equal: (one, other) => one?.version === other?.version,
  });
  private readonly look = computed((): MapLook => {
    const own = this.streetMap();
    return {
      isDark: this.appearance.isDark(),
      language: this.language(),
      streets: own ? { tiles: this.site.apiUrl(`${TILES_PATH}?v=${own.version}`), boxes: own.boxes } : undefined,
      usesOpenFreeMap: this.openFreeMap.isOn(),
    };
  });
  private isOpening = false;
  private isMovedByUser = false;

  get isRemoved(): boolean {
    return this.destroyRef.destroyed;
  }

  constructor() {
    effect(() => {
      const config = this.site.config();
      if (config && !this.isOpening) untracked(() => void this.open(config).catch(() => this.fail()));
    });
    effect(() => {
      const camera = this.camera();
      untracked(() => this.show(camera));
    });
    effect(() => {
      const look = this.look();
      const opened = untracked(this.opened);
      opened?.library.restyle(opened.map, look);
    });
    effect(() => {
      // A new style comes without them.
      this.look();
      const map = this.opened()?.map;
      if (map && this.isDrawn()) setFootprints(map, this.footprints());
    });

    // A hidden map draws nothing, which is no stall.
    const stall = setInterval(() => {
      if (!this.isDrawn() && !document.hidden && this.canvas().nativeElement.clientWidth > 0) this.fail();
    }, STALL_MS);
    this.destroyRef.onDestroy(() => {
      clearInterval(stall);
      this.opened()?.map.remove();
    });
  }

  show(camera: Camera, { isByUser = false } = {}): void {
    const map = this.opened()?.map.stop();
    if (!map) return;
    this.isMovedByUser = isByUser;
    const duration = this.isDrawn() ? MOVE_MS : 0;
    if ('centre' in camera) map.flyTo({ center: camera.centre, zoom: camera.zoom, duration });
    else map.fitBounds(boundsOf(camera.box), { ...startingAt(camera).fitBoundsOptions, duration });
  }

  protected zoomBy(steps: number): void {
    const map = this.opened()?.map;
    if (map) this.show({ centre: pointOf(map.getCenter()), zoom: map.getZoom() + steps }, { isByUser: true });
  }

  private async open(config: SiteConfig): Promise<void> {
    this.isOpening = true;
    const library = await loadMapLibrary(config);
    if (this.destroyRef.destroyed) return;

    const { withCtrl, withCommand, withTwoFingers } = this.t();
    const map = library.createMap(
      {
        ...startingAt(this.camera()),
        container: this.canvas().nativeElement,
        maxZoom: MAX_ZOOM,
        maxPitch: 0,
        dragRotate: false,
        cooperativeGestures: this.inPage(),
        locale: {
          'Map.Title': this.label(),
          'CooperativeGesturesHandler.WindowsHelpText': withCtrl,
          'CooperativeGesturesHandler.MacHelpText': withCommand,
          'CooperativeGesturesHandler.MobileHelpText': withTwoFingers,
          'ScrollZoomBlocker.CtrlMessage': withCtrl,
          'ScrollZoomBlocker.CmdMessage': withCommand,
          'TouchPanBlocker.Message': withTwoFingers,
        },
      },
      this.look(),
    );
    map.touchZoomRotate.disableRotation();
    map.keyboard.disableRotation();
    this.listenTo(map);
    this.opened.set({ map, library });
    this.report(map);
  }

  private listenTo(map: LibraryMap): void {
    watchForFailure(map, () => this.fail());
    map.on('load', () => this.isDrawn.set(true));
    map.on('move', ({ originalEvent }) => (this.isMovedByUser ||= originalEvent instanceof UIEvent));
    map.on('moveend', () => this.report(map));
    map.on('click', ({ lngLat, originalEvent }) => {
      if (originalEvent.target === map.getCanvas()) this.tapped.emit(pointOf(lngLat));
    });
    // Mapbox follows only the window's size.
    const resizes = new ResizeObserver(([entry]) => entry?.contentRect.width && map.resize());
    resizes.observe(map.getContainer());
    map.on('remove', () => resizes.disconnect());
  }

  private report(map: LibraryMap): void {
    if (this.destroyRef.destroyed || map.getContainer().clientWidth === 0) return;
    const centre = pointOf(map.getCenter());
    this.lacksStreets.set(map.getZoom() >= TOWN_ZOOM && !this.streetMap()?.boxes.some((box) => isInBox(centre, box)));
    this.moved.emit({ bbox: boxOf(map.getBounds().toArray()), zoom: map.getZoom(), isByUser: this.isMovedByUser });
    this.isMovedByUser = false;
  }

  private fail(): void {
    if (this.destroyRef.destroyed) return;
    if (this.opened() && this.openFreeMap.isOn()) this.openFreeMap.turn(false, { hasFailed: true });
    else this.failed.emit();
  }
}
