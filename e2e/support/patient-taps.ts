import type { BrowserContext, Page } from '@playwright/test';
import { wrapLocatorMethods, type Method } from './locator-methods.ts';

/**
 * The app ignores a tap on a control that has just moved, and one that follows another at the same spot (`StrayTaps`).
 * Playwright taps faster than anybody could, so whether it meets that guard depends on the machine's load. Here its
 * taps become a patient person's: they wait while the control is held, and one that the guard swallowed is made once
 * more when the guard's time is up. Enter waits too, since it clicks the focused button or submits by one.
 * Tests of the guard tap with `doubleTap`, which never taps again.
 */
const TAPS = ['click', 'dblclick', 'tap', 'check', 'uncheck'];
const NOT_HELD = ':not([data-held], [data-held] *)';
const SETTLING_MS = 700;

type Witness = Window & { wasTapSwallowed?: boolean };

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

function patient(tap: Method): Method {
  return async function (options) {
    const page = this.page();
    const tapOnce = () => tap.call(this.and(page.locator(NOT_HELD)), options);
    const first = tapOnce();
    // `check` throws when its tap changed nothing.
    await Promise.allSettled([first]);
    if (!(await wasSwallowed(page))) return first;
    await page.waitForTimeout(SETTLING_MS);
    return tapOnce();
  };
}

export function untilNothingHeld(page: Page): Promise<void> {
  return page.locator('[data-held]').first().waitFor({ state: 'detached' });
}

function patientKey(press: Method): Method {
  return async function (key, options) {
    if (key === 'Enter') await untilNothingHeld(this.page());
    return press.call(this, key, options);
  };
}

function wrapInput(page: Page): void {
  wrapLocatorMethods(page, TAPS, patient);
  wrapLocatorMethods(page, ['press'], patientKey);
  const press = page.keyboard.press.bind(page.keyboard);
  page.keyboard.press = async (key, options) => {
    if (key === 'Enter') await untilNothingHeld(page);
    return press(key, options);
  };
}

export async function tapPatiently(device: BrowserContext): Promise<void> {
  device.on('page', wrapInput);
  await device.addInitScript(witnessTaps);
}
