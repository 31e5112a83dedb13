import { Component, computed, DestroyRef, ElementRef, inject, input, signal } from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';
import { refreshOutline } from 'ionicons/icons';

const PULL_TO_REFRESH = 72;
const RESISTANCE = 0.5;

/**
 * Refreshes the page when a list is pulled down from its top. Unlike `ion-refresher`, it follows whichever element
 * scrolls under the finger, so it also serves virtual lists and split views that come and go.
 */
@Component({
  selector: 'kv-pull-to-refresh',
  imports: [IonIcon],
  template: `<ion-icon aria-hidden="true" [icon]="icon" [style.rotate.deg]="pulled() * 4" />`,
  styleUrl: './pull-to-refresh.scss',
  host: {
    '[class.refreshing]': 'isRefreshing()',
    '[style.opacity]': 'share()',
    '[style.translate]': '"-50% " + (top() + share() * 56 - 40) + "px"',
  },
})
export class PullToRefresh {
  readonly refresh = input.required<() => Promise<unknown>>();

  protected readonly icon = refreshOutline;
  protected readonly pulled = signal(0);
  protected readonly top = signal(0);
  protected readonly isRefreshing = signal(false);
  protected readonly share = computed(() => (this.isRefreshing() ? 1 : Math.min(this.pulled() / PULL_TO_REFRESH, 1)));

  private readonly host = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
  private start?: Touch;

  constructor() {
    const stop = new AbortController();
    const options = { passive: true, signal: stop.signal };
    document.addEventListener('touchstart', (event) => this.begin(event), options);
    document.addEventListener('touchmove', (event) => this.follow(event), options);
    document.addEventListener('touchend', () => void this.release(), options);
    document.addEventListener('touchcancel', () => this.pulled.set(0), options);
    inject(DestroyRef).onDestroy(() => stop.abort());
  }

  private begin(event: TouchEvent): void {
    const content = this.host.parentElement?.querySelector('ion-content');
    const path = event.composedPath().filter((target) => target instanceof Element);
    // A map or a drag handle keeps its gestures, and says so with `touch-action: none`.
    const isBusy = (element: Element): boolean =>
      element.scrollTop > 0 || getComputedStyle(element).touchAction === 'none';
    const canPull = content && path.includes(content) && event.touches.length === 1 && !path.some(isBusy);
    this.start = canPull && !this.isRefreshing() ? event.touches[0] : undefined;
    if (canPull) this.top.set(content.offsetTop);
  }

  private follow({ touches: [touch] }: TouchEvent): void {
    if (!this.start || !touch) return;
    const down = touch.clientY - this.start.clientY;
    if (down < Math.abs(touch.clientX - this.start.clientX)) this.start = undefined;
    this.pulled.set(this.start ? down * RESISTANCE : 0);
  }

  private async release(): Promise<void> {
    const isFarEnough = this.pulled() >= PULL_TO_REFRESH;
    this.pulled.set(0);
    if (!isFarEnough) return;
    this.isRefreshing.set(true);
    await this.refresh()().finally(() => this.isRefreshing.set(false));
  }
}
