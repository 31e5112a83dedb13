// @vitest-environment happy-dom
import { openApp } from '../../../test/app-injector.ts';
import { HttpRequest, HttpResponse, type HttpEvent } from '@angular/common/http';
import { signal } from '@angular/core';
import { Subject } from 'rxjs';
import { expect, it, vi } from 'vitest';
import { Connectivity } from '../device/connectivity';
import { watchConnection } from './interceptors';

it('believes that the network is back only on an answer to what was sent after it went', async () => {
  const online = signal(true);
  const connectivity = { online, doubt: vi.fn(), noteAnswer: () => online.set(true) };
  const app = await openApp([{ provide: Connectivity, useValue: connectivity }]);
  function send() {
    const reply = new Subject<HttpEvent<unknown>>();
    app.make(() => watchConnection(new HttpRequest('GET', '/api/site'), () => reply)).subscribe();
    return reply;
  }

  const earlier = send();
  online.set(false);
  const later = send();
  earlier.next(new HttpResponse());
  expect(online()).toBe(false);
  expect(connectivity.doubt).toHaveBeenCalledOnce();
  later.next(new HttpResponse());
  expect(online()).toBe(true);
});
