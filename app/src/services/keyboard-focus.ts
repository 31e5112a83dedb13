/**
 * A new screen gets the focus on its heading, and Back returns it to the link or button by which a keyboard left.
 * Ionic's own way also scrolls, which would lose the place in a list.
 */
export function moveFocusBetweenScreens(): void {
  const leftBy = new WeakMap<Element, HTMLElement | null>();
  let hasNavigated = false;
  // Ionic's page events do not bubble, but they can be caught on their way down.
  const onPageEvent = (name: string, handle: (screen: Element) => void): void =>
    document.addEventListener(name, ({ target }) => handle(target as Element), { capture: true });

  onPageEvent('ionViewWillLeave', (screen) => {
    hasNavigated = true;
    leftBy.set(screen, screen.querySelector(':is(a, button):focus-visible'));
  });
  onPageEvent('ionViewDidEnter', (screen) => {
    if (!hasNavigated || screen.matches(':focus-within') || document.querySelector('ion-modal:focus-within')) return;
    const heading = screen.querySelector<HTMLElement>('h1:not(.ion-page-hidden *)');
    (leftBy.get(screen) ?? heading)?.focus({ preventScroll: true });
  });
}
