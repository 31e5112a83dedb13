import { inject, signal, type WritableSignal } from '@angular/core';
import { takeUntilDestroyed } from '@angular/core/rxjs-interop';
import { DealRoom, type SheetRequest } from '../deal-room';

/** Whether a sheet is open. It opens, once prepared, when any part of the room asks for it. */
export function injectSheetOpening<Name extends SheetRequest['sheet']>(
  name: Name,
  prepare?: (request: Extract<SheetRequest, { sheet: Name }>) => void,
): WritableSignal<boolean> {
  const isOpen = signal(false);
  inject(DealRoom)
    .sheets.pipe(takeUntilDestroyed())
    .subscribe((request) => {
      if (request.sheet !== name) return;
      prepare?.(request as Extract<SheetRequest, { sheet: Name }>);
      isOpen.set(true);
    });
  return isOpen;
}
