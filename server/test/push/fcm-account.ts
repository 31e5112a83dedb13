import { generateKeyPairSync } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { NO_PUSH_SERVICE } from './browser.ts';

/** A service account's key file, as Firebase's console gives it, for a Google that is at `url`. */
export function fcmAccount(folder: string, url = NO_PUSH_SERVICE) {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const account = {
    type: 'service_account',
    project_id: 'kvadrat-test',
    client_email: 'push@kvadrat-test.iam.gserviceaccount.com',
    private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    token_uri: `${url}/token`,
  };
  const file = join(folder, 'firebase.json');
  mkdirSync(folder, { recursive: true });
  writeFileSync(file, JSON.stringify(account));
  return { settings: { FCM_CREDENTIALS_FILE: file, FCM_API_URL: url }, client: account.client_email, publicKey };
}
