import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

/** Code that is fetched only when it is used, with all that only it imports. */
const ON_DEMAND = /map(box|libre)-library|routes\/(curator|import)/;

interface Stats {
  outputs: Record<string, { entryPoint?: string; imports: { path: string }[] } | undefined>;
}

interface WorkerManifest {
  assetGroups: [prefetched: { urls: string[] }, whenUsed: { urls: string[] }];
}

function everydayScripts({ outputs }: Stats): Set<string> {
  const scripts = new Set(Object.keys(outputs).filter((name) => name.startsWith('main-')));
  for (const script of scripts) {
    for (const { path } of outputs[script]?.imports ?? []) {
      if (!ON_DEMAND.test(outputs[path]?.entryPoint ?? '')) scripts.add(path);
    }
  }
  return scripts;
}

/** The service worker's settings match files by name, and chunks have none, so the build's import graph sorts them. */
export function prefetchEverydayCodeOnly(folder: string): void {
  const statsPath = join(folder, 'browser-stats.json');
  const manifestPath = join(folder, 'ngsw.json');
  const everyday = everydayScripts(JSON.parse(readFileSync(statsPath, 'utf8')) as Stats);
  const manifest = JSON.parse(readFileSync(manifestPath, 'utf8')) as WorkerManifest;
  const [prefetched, whenUsed] = manifest.assetGroups;

  const isOnDemand = (url: string): boolean => url.endsWith('.js') && !everyday.has(url.slice(1));
  whenUsed.urls.push(...prefetched.urls.filter(isOnDemand));
  prefetched.urls = prefetched.urls.filter((url) => !isOnDemand(url));
  writeFileSync(manifestPath, JSON.stringify(manifest));
  rmSync(statsPath);
}
