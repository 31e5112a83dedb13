import { computed, DestroyRef, ElementRef, inject, Injectable, signal, type Signal } from '@angular/core';

export interface Reading {
  readonly value: Signal<unknown>;
  readonly loading: Signal<boolean>;
  readonly failure: Signal<{ status: number; message: string } | undefined>;
  readonly reload: () => Promise<void>;
}

interface ShownRead extends Reading {
  readonly savedAt: Signal<string | undefined>;
}

@Injectable({ providedIn: 'root' })
class ScreenReads {
  readonly all = signal<{ host: Element; read: ShownRead }[]>([]);
}

/** Tells the screen's frame that this component shows the read, so that the frame can say when it is old. */
export function showOnScreen(read: ShownRead): void {
  const host = inject<ElementRef<Element>>(ElementRef, { optional: true })?.nativeElement;
  if (!host) return;
  const { all } = inject(ScreenReads);
  const entry = { host, read };
  // A component is made while its parent is drawn, when a signal may not be written.
  queueMicrotask(() => all.update((entries) => [...entries, entry]));
  inject(DestroyRef).onDestroy(() =>
    queueMicrotask(() => all.update((entries) => entries.filter((other) => other !== entry))),
  );
}

/** The reads on this screen whose value comes from the device, or could not be refreshed. */
export function injectOldReads(): Signal<ShownRead[]> {
  const element = inject<ElementRef<Element>>(ElementRef).nativeElement;
  const { all } = inject(ScreenReads);
  return computed(() =>
    all()
      .filter(({ read }) => read.value() !== undefined && (read.savedAt() ?? read.failure()))
      .filter(({ host }) => element.closest('kv-page')?.parentElement?.contains(host))
      .map(({ read }) => read),
  );
}
