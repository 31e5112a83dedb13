import { writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { buildReferenceData } from './build/steps.ts';
import { fail, run } from './setup/run.ts';

const USAGE = 'Usage: npm run phone -- --api https://kvadrat.example';

function givenServer(): URL {
  const { api } = parseArgs({ options: { api: { type: 'string' } }, strict: false }).values;
  const url = typeof api === 'string' ? URL.parse(api) : null;
  if (!url) fail(`--api needs the server's address.\n${USAGE}`);
  if (url.protocol !== 'https:') fail(`--api must start with https://, since phones block plain HTTP.\n${USAGE}`);
  if (url.href !== `${url.origin}/`) fail(`--api takes the address without a path, such as ${url.origin}.`);
  return url;
}

/** Lets links to the server's listings and deals open in the app. */
function claimLinks(host: string): void {
  writeFileSync('app/android/app/link-host.txt', host);
  writeFileSync(
    'app/ios/App/App/App.entitlements',
    `<?xml version="1.0" encoding="UTF-8"?>
<plist version="1.0">
<dict>
  <key>com.apple.developer.associated-domains</key>
  <array><string>applinks:${host}</string></array>
</dict>
</plist>
`,
  );
}

const server = givenServer();
await buildReferenceData();
console.error(`Building the app for ${server.origin}…`);
await run(['ng', 'build', '--configuration', 'production,phone', '--define', `API_ORIGIN='${server.origin}'`], {
  quiet: true,
});
claimLinks(server.hostname);
await run(['cap', 'sync'], { quiet: true });
console.error('The projects in app/android and app/ios are ready to build.');
