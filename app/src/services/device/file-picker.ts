import { Injectable } from '@angular/core';

interface Wanted {
  accept: string;
  multiple?: boolean;
  /** Opens a phone's rear camera. */
  capture?: 'environment';
}

/** The system's file chooser, which the phones' web views also open for a file input. */
@Injectable({ providedIn: 'root' })
export class FilePicker {
  async pick(accept: string): Promise<File | undefined> {
    return (await this.pickAll({ accept }))[0];
  }

  pickAll({ capture, ...wanted }: Wanted): Promise<File[]> {
    const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true, ...wanted });
    if (capture) input.setAttribute('capture', capture);
    return new Promise<File[]>((resolve) => {
      input.onchange = input.oncancel = (): void => resolve([...(input.files ?? [])]);
      document.body.append(input);
      input.click();
    }).finally(() => input.remove());
  }
}
