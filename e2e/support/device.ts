import type { Browser, BrowserContext } from '@playwright/test';
import { accountsApi } from '#shared/accounts/accounts-api';
import type { Language } from '#shared/language/language';
import type { Person } from '../../server/test/person.ts';
import { addJitter } from './jitter.ts';
import { outwaitLeavingTwins } from './leaving-twins.ts';
import { tapPatiently } from './patient-taps.ts';
import { leaveUnhurried } from './unhurried-leaving.ts';

export interface DeviceOptions {
  /** Is signed in already. */
  as?: Person;
  language?: Language;
  /** A desktop's window, and not a phone's screen. */
  wide?: boolean;
  dark?: boolean;
  pixelRatio?: number;
  /** Grants location, at this point. */
  position?: { lat: number; lon: number };
  timeZone?: string;
  serviceWorker?: boolean;
  /** Runs before the first page opens. */
  prepare?: (device: BrowserContext) => Promise<unknown>;
}

const LOOPBACK = ['127.0.0.1', 'localhost'];

/** The browser itself logs a refusal, and a request without a network. Tests cause both on purpose. */
const EXPECTED = /^Failed to load resource: (net::|the server responded with a status of (4\d\d|50[234]))/;

export async function newDevice(
  browser: Browser,
  url: string,
  options: DeviceOptions,
  onError: (error: string) => void,
): Promise<BrowserContext> {
  const { as: person, language = 'en', wide, dark, position, timeZone = 'Europe/Moscow' } = options;
  const session = person && { token: person.token, user: await person.call(accountsApi.me) };
  const localStorage = session ? [{ name: 'CapacitorStorage.session', value: JSON.stringify(session) }] : [];

  const device = await browser.newContext({
    baseURL: url,
    locale: language,
    timezoneId: timeZone,
    viewport: wide ? { width: 1280, height: 800 } : { width: 390, height: 844 },
    deviceScaleFactor: options.pixelRatio ?? 1,
    hasTouch: !wide,
    colorScheme: dark ? 'dark' : 'light',
    reducedMotion: 'reduce',
    serviceWorkers: options.serviceWorker ? 'allow' : 'block',
    storageState: { cookies: [], origins: [{ origin: url, localStorage }] },
    ...(position && { permissions: ['geolocation'], geolocation: { latitude: position.lat, longitude: position.lon } }),
  });
  await device.route(
    ({ protocol, hostname }) => protocol.startsWith('http') && !LOOPBACK.includes(hostname),
    (route) => route.abort(),
  );
  device.on('weberror', (error) => onError(error.error().stack ?? error.error().message));
  device.on('console', (message) => {
    if (message.type() === 'error' && !EXPECTED.test(message.text())) onError(message.text());
  });
  outwaitLeavingTwins(device);
  await tapPatiently(device);
  await leaveUnhurried(device);
  await addJitter(device);
  await options.prepare?.(device);
  return device;
}
