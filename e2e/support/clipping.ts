/** Runs in the page: names each text or control that is cut off, spills out of its box or makes the screen scroll sideways. */
export function findClipping(): string[] {
  const SLACK_PX = 1.5;
  const SKIPPED = '.visually-hidden, .ion-page-hidden, kv-map .canvas, kv-photo-viewer';
  const BOXES = '.btn, .pill, .chip, .card, .control, .list-row, td, th';
  /** A figure, or a word too short to have an excuse for breaking. */
  const UNBREAKABLE = /\d+(?:[\u00a0\u202f]\d+)+|(?<![\p{L}\d@.])\p{L}{2,11}(?![\p{L}\d@.])/gu;
  const found = new Set<string>();

  const report = (fault: string, element: Element): void => {
    const text = element instanceof HTMLInputElement ? element.value : element.textContent.trim().slice(0, 40);
    found.add(`${fault}: <${[element.localName, ...element.classList].join('.')}> ${text}`);
  };
  /** A row of pills or photos, or a table. */
  const isMeantToScroll = (box: Element, { overflowX, display, flexDirection }: CSSStyleDeclaration): boolean =>
    overflowX === 'auto' &&
    (box.matches(':has(> table), kv-photo-strip > *') || (display === 'flex' && flexDirection === 'row'));
  const endsInEllipsis = (style: CSSStyleDeclaration): boolean =>
    style.textOverflow === 'ellipsis' || style.webkitLineClamp !== 'none';
  const hyphenatesShortWords = (style: CSSStyleDeclaration): boolean =>
    style.hyphens === 'auto' && style.getPropertyValue('hyphenate-limit-chars') === 'auto';

  const lineCount = (range: Range): number => new Set(Array.from(range.getClientRects(), ({ top }) => top)).size;

  function checkWithinAncestors(element: Element, rect: DOMRect, first: Element | null): void {
    let canScrollDown = false;
    for (let box = first; box; box = box.parentElement) {
      const style = getComputedStyle(box);
      if (endsInEllipsis(style) || isMeantToScroll(box, style)) rect = box.getBoundingClientRect();
      canScrollDown ||= style.overflowY === 'auto' || box.localName === 'ion-content';
      if (style.overflowX === 'visible' && !box.matches(`${BOXES}, ion-content, body`)) continue;
      const { left, right, top, bottom } = box.getBoundingClientRect();
      const beside = Math.max(left - rect.left, rect.right - right);
      const beyond = canScrollDown ? 0 : Math.max(top - rect.top, rect.bottom - bottom);
      if (Math.max(beside, beyond) > SLACK_PX) return report(`Does not fit in <${box.localName}>`, element);
    }
  }

  function checkText(element: Element, text: Text): void {
    const range = new Range();
    range.selectNodeContents(text);
    checkWithinAncestors(element, range.getBoundingClientRect(), element);
    if (lineCount(range) < 2 || hyphenatesShortWords(getComputedStyle(element))) return;
    for (const { 0: word, index } of text.data.matchAll(UNBREAKABLE)) {
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      if (lineCount(range) > 1) return report(`“${word}” breaks across lines`, element);
    }
  }

  for (const element of document.body.querySelectorAll('*')) {
    if (element.closest(SKIPPED) || !element.checkVisibility({ visibilityProperty: true })) continue;
    if (element.matches(`${BOXES}, button`)) {
      checkWithinAncestors(element, element.getBoundingClientRect(), element.parentElement);
    }
    if (element.matches('.with-unit input') && element.scrollWidth > element.clientWidth + SLACK_PX) {
      report('A figure is cut short', element);
    }
    for (const node of element.childNodes) if (node instanceof Text && node.data.trim()) checkText(element, node);
  }
  return [...found];
}
