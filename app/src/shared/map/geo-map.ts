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
import type { Box, Point } from '#shared/search/geometry';
import type { SiteConfig } from '#shared/site/site-api';
import { injectLanguage, injectTexts } from '../language/current-language';
import { Appearance } from '../layout/appearance';
import { boundsOf, boxOf, pointOf, startingAt, type Camera } from './camera';
import { setFootprints, type Footprint } from './footprints';
import { loadMapLibrary } from './load-map-library';
import type { MapLibrary } from './map-library';
import { MapSettings } from './map-settings';
import { mapTexts } from './map-texts';
import { watchForFailure } from './watch-for-failure';

export interface MapPosition {
  bbox: Box;
  zoom: number;
  isByUser: boolean;
}

/** A missing worker or a throttled connection gives no error, only silence. */
const STALL_MS = 15_000;
const MOVE_MS = 500;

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
  private readonly canvas = viewChild.required<ElementRef<HTMLElement>>('canvas');
  private readonly destroyRef = inject(DestroyRef);
  private readonly appearance = inject(Appearance);
  private readonly language = injectLanguage();
  private readonly look = computed(() => ({ isDark: this.appearance.isDark(), language: this.language() }));
  private isOpening = false;
  private isMovedByUser = false;

  constructor() {
    const site = inject(MapSettings);
    effect(() => {
      const config = site.config();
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
        maxZoom: library.maxZoom,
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
    this.moved.emit({ bbox: boxOf(map.getBounds().toArray()), zoom: map.getZoom(), isByUser: this.isMovedByUser });
    this.isMovedByUser = false;
  }

  private fail(): void {
    if (!this.destroyRef.destroyed) this.failed.emit();
  }
}
