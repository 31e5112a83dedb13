import { Injectable } from '@angular/core';

/** The system's file chooser, which the phones' web views also open for a file input. */
@Injectable({ providedIn: 'root' })
export class FilePicker {
  pick(accept: string): Promise<File | undefined> {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept, hidden: true });
    return new Promise<File | undefined>((resolve) => {
      input.onchange = input.oncancel = (): void => resolve(input.files?.[0]);
      document.body.append(input);
      input.click();
    }).finally(() => input.remove());
  }
}
