const OWN_KEYS = 'textarea, select';

/** Sends a key that is typed beside a field into it, even while its sheet is still opening and it cannot be focused. */
export function typeInto(field: HTMLTextAreaElement, event: KeyboardEvent): void {
  const { key, target } = event;
  const isText = key.length === 1 || key === 'Backspace';
  if (!isText || event.repeat || event.ctrlKey || event.metaKey) return;
  if (target instanceof Element && target.closest(key === ' ' ? `${OWN_KEYS}, ion-modal button` : OWN_KEYS)) return;
  event.preventDefault();
  event.stopPropagation();
  field.value = key === 'Backspace' ? field.value.slice(0, -1) : field.value + key;
  field.dispatchEvent(new Event('input'));
  field.focus();
}
