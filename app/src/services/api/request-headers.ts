import { inject, Injectable } from '@angular/core';
import { INSTALL_HEADER } from '#shared/http/endpoint';
import { injectLanguage } from '../../shared/language/current-language';
import { DeviceSettings } from '../device/device-settings';
import { Session } from '../session/session';
import { BYPASS_WORKER } from '../device/api-url';

/** Who is asking, from which install, and in what language. */
@Injectable({ providedIn: 'root' })
export class RequestHeaders {
  private readonly session = inject(Session);
  private readonly settings = inject(DeviceSettings);
  private readonly language = injectLanguage();

  current(): Record<string, string> {
    const token = this.session.token();
    return {
      ...BYPASS_WORKER,
      'accept-language': this.language(),
      [INSTALL_HEADER]: this.settings.installId,
      ...(token && { authorization: `Bearer ${token}` }),
    };
  }
}
