import { HttpClient, HttpEventType, HttpResponse, type HttpEvent } from '@angular/common/http';
import { inject, Injectable } from '@angular/core';
import { filter, map, tap, type Observable } from 'rxjs';
import { IDEMPOTENCY_HEADER, pathOf, type Endpoint, type JsonReply, type Sent } from '#shared/http/endpoint';
import { attachmentName } from '../../utils/attachment-name';
import { apiUrl } from '../device/api-url';
import { IdempotencyKeys } from './idempotency-keys';

type Reply<E extends Endpoint> = E['response'] extends 'nothing' ? true : JsonReply<E>;

/** The request may be left out when the endpoint takes none. */
type Request<E extends Endpoint> = keyof Sent<E> extends never
  ? [request?: Sent<E>, keptKey?: string]
  : [request: Sent<E>, keptKey?: string];

const isResponse = <T>(event: HttpEvent<T>): event is HttpResponse<T> => event instanceof HttpResponse;

/** Calls the endpoints of `#shared`, with their types. A failed call throws an `ApiFailure`. */
@Injectable({ providedIn: 'root' })
export class Api {
  private readonly http = inject(HttpClient);
  private readonly keys = new IdempotencyKeys();

  /** A caller that keeps its own idempotency key on the device can repeat the call after a restart too. */
  call<E extends Endpoint>(endpoint: E, ...[request, keptKey]: Request<E>): Observable<Reply<E>> {
    const url = urlOf(endpoint, request);
    const { body } = (request ?? {}) as { body?: unknown };
    const send = (headers = {}): Observable<unknown> => this.http.request(endpoint.method, url, { body, headers });
    const reply = endpoint.creates
      ? this.keys.use(url + JSON.stringify(body), (key) => send({ [IDEMPOTENCY_HEADER]: keptKey ?? key }))
      : send();
    return reply.pipe(map((json) => (json ?? true) as Reply<E>));
  }

  upload<E extends Endpoint>(
    endpoint: E,
    file: Blob,
    request: Sent<E>,
    onProgress?: (share: number) => void,
  ): Observable<Reply<E>> {
    const body = new FormData();
    body.append('file', file);
    const send = (key: string): Observable<HttpEvent<unknown>> =>
      this.http.request(endpoint.method, urlOf(endpoint, request), {
        body,
        headers: endpoint.creates ? { [IDEMPOTENCY_HEADER]: key } : {},
        observe: 'events',
        reportUploadProgress: true,
      });
    return this.keys.use(file, send).pipe(
      tap((event) => {
        if (event.type === HttpEventType.UploadProgress && event.total) onProgress?.(event.loaded / event.total);
      }),
      filter(isResponse),
      map((response) => (response.body ?? true) as Reply<E>),
    );
  }

  file<E extends Endpoint>(endpoint: E, request: Sent<E>, fallbackName = 'kvadrat'): Observable<File> {
    const { body } = request as { body?: unknown };
    const options = { body, responseType: 'blob', observe: 'events', reportDownloadProgress: true } as const;
    return this.http.request(endpoint.method, urlOf(endpoint, request), options).pipe(
      filter(isResponse),
      map(({ body: bytes, headers }) => {
        const name = attachmentName(headers.get('content-disposition')) ?? fallbackName;
        return new File(bytes ? [bytes] : [], name, { type: bytes?.type });
      }),
    );
  }
}

function urlOf<E extends Endpoint>(endpoint: E, request: Sent<E> | undefined): string {
  return apiUrl(pathOf(endpoint, (request ?? {}) as Sent<E>));
}
