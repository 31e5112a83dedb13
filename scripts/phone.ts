import { existsSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { BUILT_WITH_PUSH } from '#shared/push/push-names';
import { buildAppAssets } from './build/steps.ts';
import { fail, run } from './setup/run.ts';

const USAGE = 'Usage: npm run phone -- --api https://kvadrat.example [--ios-push]';

const { values: given } = parseArgs({
  options: { api: { type: 'string' }, 'ios-push': { type: 'boolean' } },
  strict: false,
});
const hasPush = { android: existsSync('app/android/app/google-services.json'), ios: given['ios-push'] === true };

function givenServer(): URL {
  const { api } = given;
  const url = typeof api === 'string' ? URL.parse(api) : null;
  if (!url) fail(`--api needs the server's address.\n${USAGE}`);
  if (url.protocol !== 'https:') fail(`--api must start with https://, since phones block plain HTTP.\n${USAGE}`);
  if (url.href !== `${url.origin}/`) fail(`--api takes the address without a path, such as ${url.origin}.`);
  return url;
}

/** Lets links to the server's listings and deals open in the app, and lets iOS push to it. */
function claimCapabilities(host: string): void {
  // Xcode changes it to `production` when it exports an archive.
  const push = hasPush.ios ? '\n  <key>aps-environment</key>\n  <string>development</string>' : '';
  writeFileSync('app/android/app/link-host.txt', host);
  writeFileSync(
    'app/ios/App/App/App.entitlements',
    `<?xml version="1.0" encoding="UTF-8"?>
<plist version="1.0">
<dict>
  <key>com.apple.developer.associated-domains</key>
  <array><string>applinks:${host}</string></array>${push}
</dict>
</plist>
`,
  );
}

const server = givenServer();
await buildAppAssets();
console.error(`Building the app for ${server.origin}…`);
await run(['ng', 'build', '--configuration', 'production,phone', '--define', `API_ORIGIN='${server.origin}'`], {
  quiet: true,
});
claimCapabilities(server.hostname);
const withPush = Object.entries(hasPush).flatMap(([platform, has]) => (has ? [platform] : []));
writeFileSync(`dist/phone/${BUILT_WITH_PUSH}`, JSON.stringify(withPush));
await run(['cap', 'sync'], { quiet: true });
const pushNote = withPush.length > 0 ? `with push on ${withPush.join(' and ')}` : 'without push';
console.error(`The projects in app/android and app/ios are ready to build, ${pushNote}.`);
