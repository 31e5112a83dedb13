import { inject, Injectable } from '@angular/core';
import { switchMap, type Observable } from 'rxjs';
import type { Endpoint, Sent } from '#shared/http/endpoint';
import { MINUTE } from '#shared/time/durations';
import { DeviceFiles } from '../device/device-files';
import { isNative } from '../device/is-native';
import { Sharing } from '../device/sharing';
import { Api } from './api';

/** Hands a file to the user: a download in a browser, the share sheet on a phone. */
@Injectable({ providedIn: 'root' })
export class Downloads {
  private readonly api = inject(Api);
  private readonly files = inject(DeviceFiles);
  private readonly sharing = inject(Sharing);

  download<E extends Endpoint>(endpoint: E, request: Sent<E>, fallbackName?: string): Observable<true> {
    return this.api.file(endpoint, request, fallbackName).pipe(switchMap((file) => this.save(file)));
  }

  async save(file: File): Promise<true> {
    if (isNative) {
      await this.sharing.shareFile(await this.files.writeForSharing(file));
    } else {
      const href = URL.createObjectURL(file);
      Object.assign(document.createElement('a'), { href, download: file.name }).click();
      setTimeout(() => URL.revokeObjectURL(href), MINUTE);
    }
    return true;
  }
}
