import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

export type FirstScreen = 'search' | 'listing';

/** The built `index.html`, taken apart so that a screen can be painted before the app loads. */
export interface AppPage {
  /** Without its title, description and scripts, and with its styles inline. */
  markup: string;
  /** The title and description. */
  summary: string;
  /** The app's scripts, with the chunks of that screen alone to preload. */
  scripts: Record<FirstScreen, string>;
}

const SCRIPTS = /<link rel="modulepreload"[^>]*>|<script [^>]*><\/script>/g;
const OWN_SUMMARY = /<title>.*?<\/title>|<meta\s+name="description"[^>]*>/gs;
const STYLESHEET = /<link rel="stylesheet" href="([^"]+)">/;

export async function readAppPage(appFolder: string): Promise<AppPage> {
  const page = await readFile(join(appFolder, 'index.html'), 'utf8');
  const stylesheet = STYLESHEET.exec(page)?.[1];
  const styles = stylesheet ? await readFile(join(appFolder, stylesheet), 'utf8') : '';
  const preloads = JSON.parse(await readFile(join(appFolder, 'preloads.json'), 'utf8')) as Record<
    FirstScreen,
    string[]
  >;
  const scriptsOf = (screen: FirstScreen): string =>
    [
      ...(page.match(SCRIPTS) ?? []),
      ...preloads[screen].map((name) => `<link rel="modulepreload" href="${name}">`),
    ].join('');
  return {
    markup: page
      .replace(SCRIPTS, '')
      .replace(OWN_SUMMARY, '')
      .replace(STYLESHEET, () => `<style>${styles}</style>`),
    summary: page.match(OWN_SUMMARY)?.join('') ?? '',
    scripts: { search: scriptsOf('search'), listing: scriptsOf('listing') },
  };
}
