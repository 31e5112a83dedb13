import { afterNextRender, computed, inject, Injectable, Injector, type Signal } from '@angular/core';
import { toObservable, toSignal } from '@angular/core/rxjs-interop';
import { map, switchMap, timer } from 'rxjs';

/** Longer than a double tap, and about as long as it takes to notice that a control has changed. */
const SETTLING_MS = 700;
/** How far the second tap of a double lands from the first, in pixels. */
const FINGER_SLIP = 20;

const CONTROL = `button, a[href], summary, [role=button], [role=tab], [role=option], ion-backdrop, ion-toast,
  label:has([type=checkbox], [type=radio]), [type=checkbox], [type=radio]`;
/** Marks controls that people do tap several times in a row, such as a gallery's arrows. */
const REPEATS = '[data-repeats]';
const HELD = 'data-held';

interface Tap {
  x: number;
  y: number;
  at: number;
}

interface Shown {
  control: Element;
  box: DOMRect;
  /** Its label, with the text of the card that it acts on. */
  meaning: string;
}

function controlOf(event: Event): Element | undefined {
  return event.composedPath().find((node): node is Element => node instanceof Element && node.matches(CONTROL));
}

function controlsInView(): Shown[] {
  return [...document.querySelectorAll(CONTROL)].flatMap((control) => {
    const box = control.getBoundingClientRect();
    if (box.width === 0 || box.bottom < 0 || box.top > innerHeight) return [];
    const subject = control.closest('.card, article, li, tr') ?? control;
    return { control, box, meaning: [control.ariaLabel, control.textContent, subject.textContent].join() };
  });
}

const overlap = (a: DOMRect, b: DOMRect): boolean =>
  a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;

/** Ignores the second half of a double tap, and a tap on a control that has only just taken another's place. */
@Injectable({ providedIn: 'root' })
export class StrayTaps {
  private readonly injector = inject(Injector);
  private readonly releases = new WeakMap<Element, ReturnType<typeof setTimeout>>();
  private press?: Tap & { isSecond: boolean };
  private lastTap?: Tap & { hasScrolled: () => boolean };
  private isWatching = false;

  constructor() {
    const capture = { capture: true };
    document.addEventListener('pointerdown', (event) => this.notePress(event), capture);
    // A stray press must not take the focus from the field of a sheet that has just opened.
    document.addEventListener('mousedown', (event) => this.stopIfStray(event), capture);
    document.addEventListener('click', (event) => this.judge(event), capture);
    document.addEventListener(
      'keydown',
      (event) => event.repeat && event.key === 'Enter' && controlOf(event) && event.preventDefault(),
      capture,
    );
  }

  /** Call it just before a change that the user did not ask for is drawn. */
  watchNextRender(): void {
    if (this.isWatching) return;
    this.isWatching = true;
    const before = controlsInView();
    const holdNewcomers = (): void => {
      this.isWatching = false;
      for (const { control, box, meaning } of controlsInView()) {
        const earlier = before.filter((other) => overlap(other.box, box));
        const hasStayed = earlier.some(
          (other) => other.meaning === meaning && Math.abs(other.box.top - box.top) < FINGER_SLIP,
        );
        if (earlier.length > 0 && !hasStayed) this.hold(control, SETTLING_MS);
      }
    };
    afterNextRender({ read: holdNewcomers }, { injector: this.injector });
  }

  private notePress({ clientX: x, clientY: y, timeStamp: at }: PointerEvent): void {
    // By the event's own time, since a busy phone may hand over the second tap late.
    const last = this.lastTap;
    const isSecond =
      !!last && at - last.at < SETTLING_MS && Math.hypot(x - last.x, y - last.y) < FINGER_SLIP && !last.hasScrolled();
    this.press = { x, y, at, isSecond };
  }

  private stopIfStray(event: MouseEvent): void {
    const control = controlOf(event);
    const isSecond = event.detail > 0 && this.press?.isSecond;
    if (!control || !(isSecond || control.hasAttribute(HELD))) return;
    event.preventDefault();
    event.stopImmediatePropagation();
  }

  private judge(event: MouseEvent): void {
    this.stopIfStray(event);
    const [control, press] = [controlOf(event), this.press];
    this.press = undefined;
    if (!control || !press || event.defaultPrevented || event.detail === 0 || control.closest(REPEATS)) return;
    const around = event.composedPath().filter((node) => node instanceof Element);
    const offsets = (): string => around.map((element) => [element.scrollTop, element.scrollLeft]).join();
    const offsetsAtTap = offsets();
    const hasScrolled = (): boolean => control.getClientRects().length > 0 && offsets() !== offsetsAtTap;
    this.lastTap = { ...press, at: event.timeStamp, hasScrolled };
    this.holdWhatComesUnder(this.lastTap, control);
  }

  /** A held control shows no press, so an ignored tap does not look like a taken one. */
  private holdWhatComesUnder({ x, y, at }: Tap, tapped: Element): void {
    const beneath = document.elementsFromPoint(x, y).filter((element) => !tapped.contains(element));
    const holdTopmost = (): void => {
      const left = at + SETTLING_MS - performance.now();
      if (left <= 0) return;
      const control = document.elementFromPoint(x, y)?.closest(CONTROL);
      if (control && !beneath.includes(control) && !control.matches('ion-backdrop')) this.hold(control, left);
      requestAnimationFrame(holdTopmost);
    };
    requestAnimationFrame(holdTopmost);
  }

  private hold(control: Element, span: number): void {
    clearTimeout(this.releases.get(control));
    control.setAttribute(HELD, '');
    this.releases.set(
      control,
      setTimeout(() => control.removeAttribute(HELD), span),
    );
  }
}

/** False for a moment after `subject` changes: for keys, and for a bar whose buttons stay while what they decide is replaced. */
export function injectSettled(subject: () => unknown): Signal<boolean> {
  const current = computed(() => ({ subject: subject() }), { equal: (a, b) => a.subject === b.subject });
  const settled = toSignal(toObservable(current).pipe(switchMap((now) => timer(SETTLING_MS).pipe(map(() => now)))));
  return computed(() => settled() === current());
}
