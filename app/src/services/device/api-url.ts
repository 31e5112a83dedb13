import { isNative } from './is-native';

/** Set by the build. It is empty on the web, where the server also serves the app. */
declare const API_ORIGIN: string;

export function apiUrl(path: string): string {
  return (API_ORIGIN || location.origin) + path;
}

/** Keeps the service worker out of API calls: it would hide upload progress and turn no answer into a 504. */
export const BYPASS_WORKER: Record<string, string> = isNative ? {} : { 'ngsw-bypass': 'true' };
