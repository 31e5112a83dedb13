import { SECOND } from '#shared/time/durations';
import { fetchPublic, type FetchSettings } from '../fetch-public.ts';
import { MAX_SOURCE_PHOTO_BYTES } from './archive.ts';

const TERMS = {
  headers: { 'user-agent': 'Kvadrat photo import', accept: 'image/*' },
  maxBytes: MAX_SOURCE_PHOTO_BYTES,
  timeout: 15 * SECOND,
  retries: 2,
};

export async function fetchPhoto(settings: FetchSettings, url: string): Promise<Buffer> {
  return (await fetchPublic(settings, url, TERMS)).bytes;
}
