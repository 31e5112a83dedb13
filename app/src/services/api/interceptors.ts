import { HttpErrorResponse, HttpEventType, type HttpInterceptorFn } from '@angular/common/http';
import { inject } from '@angular/core';
import { catchError, tap, timeout } from 'rxjs';
import { API_PREFIX } from '#shared/http/endpoint';
import { MINUTE, SECOND } from '#shared/time/durations';
import { injectLanguage } from '../../shared/language/current-language';
import { Connectivity } from '../device/connectivity';
import { Session } from '../session/session';
import { readFailure } from './api-failure';
import { RequestHeaders } from './request-headers';

const LONGEST_SILENCE = 15 * SECOND;
/** The server reads a whole spreadsheet or archive before it answers. */
const LONGEST_IMPORT_SILENCE = 3 * MINUTE;

const wordFailures: HttpInterceptorFn = (request, next) => {
  const language = injectLanguage();
  return next(request).pipe(
    catchError(async (error: unknown) => {
      throw await readFailure(error, language());
    }),
  );
};

const identify: HttpInterceptorFn = (request, next) => {
  const session = inject(Session);
  const token = session.token();
  return next(request.clone({ setHeaders: inject(RequestHeaders).current() })).pipe(
    tap({
      error: (error: unknown) => {
        if (error instanceof HttpErrorResponse && error.status === 401) session.expire(token);
      },
    }),
  );
};

export const watchConnection: HttpInterceptorFn = (request, next) => {
  const connectivity = inject(Connectivity);
  const wasOnline = connectivity.online();
  return next(request).pipe(
    tap({
      next: (event) => {
        if (event.type !== HttpEventType.Response || connectivity.online()) return;
        // An answer that was on its way as the network went does not show that it is back.
        if (wasOnline) connectivity.doubt();
        else connectivity.noteAnswer();
      },
      error: (error: unknown) => {
        if (!(error instanceof HttpErrorResponse) || error.status === 0 || error.status > 500) connectivity.doubt();
      },
    }),
  );
};

/** Progress counts as an answer, so a slow upload or download that keeps moving is not cut off. */
const limitSilence: HttpInterceptorFn = (request, next) => {
  const isImport = request.method !== 'GET' && new URL(request.url).pathname.startsWith(`${API_PREFIX}/imports`);
  return next(request).pipe(timeout({ each: isImport ? LONGEST_IMPORT_SILENCE : LONGEST_SILENCE }));
};

export const interceptors = [wordFailures, identify, watchConnection, limitSilence];
