import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { APP_FOLDER } from '../../shared/app-build.ts';
import { UPLOAD_RESERVE } from '../../shared/data-folder.ts';
import { hasPhoneSignIn, needsSecondFactor, requireSafeToServe, type Settings } from '../../shared/settings.ts';
import { freeBytes, MEGABYTE } from '../../utils/disk.ts';
import { isLoopback } from '../../utils/loopback.ts';
import { loadTemplates } from '../contracts/load-templates.ts';
import { trySender } from '../mail/try-sender.ts';
import { checkServiceAreaFile } from '../places/service-area.ts';
import { readApnsKey } from '../push/apns.ts';
import { askAccessToken, readServiceAccount } from '../push/fcm.ts';
import { readBalance } from '../sms/sms-ru.ts';
import { openFileStore } from '../storage/open-file-store.ts';
import { warningsIf, type Finding } from './finding.ts';

const LOW_DISK = 1024 * MEGABYTE;
const LOW_BALANCE = 500;

export async function checkSettings(settings: Settings): Promise<Finding> {
  requireSafeToServe(settings);
  checkServiceAreaFile(settings);
  await loadTemplates(settings);
  const { protocol, hostname } = new URL(settings.PUBLIC_URL);
  const isPublic = !isLoopback(hostname);
  const warnings = warningsIf({
    'PUBLIC_URL is not set, so the links in mail lead nowhere': ['0.0.0.0', '[::]'].includes(hostname),
    'PUBLIC_URL is not https, so tokens travel in the clear': isPublic && protocol !== 'https:',
    'POLICY_URL, TERMS_URL or CONTACT_EMAIL is not set':
      isPublic && !(settings.POLICY_URL && settings.TERMS_URL && settings.CONTACT_EMAIL),
    'CONSENT_URL is not set, so people consent to no document': isPublic && !settings.CONSENT_URL,
    'curators sign in without a second factor': isPublic && !needsSecondFactor(settings),
  });
  return { seen: `the address is ${settings.PUBLIC_URL}`, warnings };
}

export async function checkFiles(settings: Settings): Promise<Finding> {
  const store = await openFileStore(settings);
  const key = randomUUID();
  await store.put(key, Buffer.from(key));
  const readBack = await store.get(key).finally(() => store.delete(key));
  if (readBack.toString() !== key) throw new Error('a file came back changed');
  return {
    seen: `wrote, read and deleted one in ${settings.S3_URL ? new URL(settings.S3_URL).host : settings.DATA_DIR}`,
  };
}

export function checkDisk({ DATA_DIR, DATABASE_URL, S3_URL }: Settings): Finding {
  if (DATABASE_URL && S3_URL) return { seen: 'nothing is kept on it' };
  const free = freeBytes(DATA_DIR);
  const seen = `${Math.floor(free / MEGABYTE)} MB free in ${DATA_DIR}`;
  if (free < UPLOAD_RESERVE) throw new Error(`only ${seen}`);
  return { seen, warnings: warningsIf({ 'it will be full soon': free < LOW_DISK }) };
}

export async function checkMail({ SMTP_URL, MAIL_FROM = '' }: Settings): Promise<Finding> {
  if (!SMTP_URL) return { seen: 'no SMTP_URL, so sign-in codes go to the terminal' };
  await trySender(SMTP_URL, MAIL_FROM);
  return { seen: `${new URL(SMTP_URL).host} accepts mail from ${MAIL_FROM}; nothing was sent` };
}

export async function checkSms(settings: Settings): Promise<Finding> {
  if (!settings.SMSRU_API_ID) {
    return {
      seen: `no SMSRU_API_ID, so ${hasPhoneSignIn(settings) ? 'codes go to the terminal' : 'nobody signs in by phone'}`,
    };
  }
  const balance = await readBalance(settings);
  const seen = `the balance at ${new URL(settings.SMSRU_API_URL).host} is ${balance.toFixed(2)} ₽`;
  if (balance <= 0) throw new Error(seen);
  return { seen: `${seen}; nothing was sent`, warnings: warningsIf({ 'it will run out soon': balance < LOW_BALANCE }) };
}

export async function checkPush({ FCM_CREDENTIALS_FILE, APNS_KEY_FILE }: Settings): Promise<Finding> {
  if (FCM_CREDENTIALS_FILE) await askAccessToken(readServiceAccount(FCM_CREDENTIALS_FILE));
  if (APNS_KEY_FILE) readApnsKey(APNS_KEY_FILE);
  const android = FCM_CREDENTIALS_FILE ? 'Google accepts the service account' : 'none to the Android app';
  const ios = APNS_KEY_FILE ? 'the APNs key can be read, and was not tried' : 'none to the iOS app';
  return { seen: `browsers need no setting; ${android}; ${ios}` };
}

export function checkApp(): Finding {
  if (!existsSync(join(APP_FOLDER, 'index.html'))) throw new Error('it is not built. Run `npm run build`');
  return { seen: `built in ${APP_FOLDER}` };
}
