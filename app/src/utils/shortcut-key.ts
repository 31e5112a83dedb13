const OVERLAY = 'ion-modal.show-modal, ion-alert, ion-action-sheet, dialog[open]';
const TYPING = 'textarea, select, [contenteditable], input:not([type=checkbox])';

/**
 * The shortcut that a key press stands for, as a lower-case Latin letter or a digit, if it can be one.
 * A held key gives only its first press. In a Cyrillic layout the key's place on the keyboard names it.
 */
export function shortcutKey(event: KeyboardEvent): string | undefined {
  if (event.repeat || event.isComposing || event.ctrlKey || event.metaKey || event.altKey) return undefined;
  // A capital letter begins a sentence.
  if (event.shiftKey && event.code.startsWith('Key')) return undefined;
  if (event.target instanceof Element && event.target.closest(TYPING)) return undefined;
  if (document.querySelector(OVERLAY)) return undefined;
  const key = /^[a-z\d]$/i.test(event.key) ? event.key : /^(?:Key|Digit)(.)$/.exec(event.code)?.[1];
  return key?.toLowerCase();
}
