import type { BrowserContext, Locator, Page } from '@playwright/test';

/**
 * The app ignores a tap on a control that has just moved, and one that follows another at the same spot (`StrayTaps`).
 * Playwright taps faster than anybody could, so whether it meets that guard depends on the machine's load. Here its
 * taps become a patient person's: they wait while the control is held, and one that the guard swallowed is made once
 * more when the guard's time is up. Tests of the guard tap with `doubleTap` or the mouse, which never tap again.
 */
const TAPS = ['click', 'dblclick', 'tap', 'check', 'uncheck'] as const;
const NOT_HELD = ':not([data-held], [data-held] *)';
const SETTLING_MS = 700;

type Witness = Window & { wasTapSwallowed?: boolean };
type Tap = (this: Locator, options?: object) => Promise<void>;

/** The guard listens on the document, so a tap that it swallows passes the window and never reaches the root element. */
function witnessTaps() {
  const witness: Witness = window;
  let pressed: Element[] = [];
  const elementsOf = (event: Event) => event.composedPath().filter((node) => node instanceof Element);
  addEventListener('pointerdown', (event) => (pressed = elementsOf(event)), true);
  addEventListener(
    'click',
    (tap) => {
      if (!tap.isTrusted || tap.detail === 0) return;
      // A control that becomes held between the press and the release lets the tap fall through to its parent.
      const hasFallenThrough = pressed.some(
        (each) => each.hasAttribute('data-held') && !elementsOf(tap).includes(each),
      );
      if (tap.detail === 1) witness.wasTapSwallowed = true;
      const noteArrival = (event: Event) => event === tap && (witness.wasTapSwallowed &&= hasFallenThrough);
      document.documentElement.addEventListener('click', noteArrival, { capture: true, once: true });
    },
    true,
  );
}

function takeVerdict() {
  const witness: Witness = window;
  const { wasTapSwallowed = false } = witness;
  witness.wasTapSwallowed = false;
  return wasTapSwallowed;
}

/** A page that has left or closed took the tap. */
const wasSwallowed = (page: Page) => page.evaluate(takeVerdict).catch(() => false);

function patient(tap: Tap): Tap {
  return async function (options) {
    const page = this.page();
    const tapOnce = () => tap.call(this.and(page.locator(NOT_HELD)), options);
    const first = tapOnce();
    // `check` throws when its tap changed nothing.
    await Promise.allSettled([first]);
    if (!(await wasSwallowed(page))) return first;
    await page.waitForTimeout(SETTLING_MS);
    await tapOnce();
  };
}

let isPatient = false;

/** Playwright has no hook around an action, and exports no class of locators. */
function wrapTaps(page: Page): void {
  if (isPatient) return;
  isPatient = true;
  const locators: Record<(typeof TAPS)[number], Tap> = Object.getPrototypeOf(page.locator(':root'));
  for (const name of TAPS) locators[name] = patient(locators[name]);
}

export async function tapPatiently(device: BrowserContext): Promise<void> {
  device.once('page', wrapTaps);
  await device.addInitScript(witnessTaps);
}
