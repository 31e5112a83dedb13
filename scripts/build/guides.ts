import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Marked } from 'marked';
import { LANGUAGES } from '#shared/language/language';
import { GUIDE_NAMES, GUIDES_FOLDER, guidesFile } from '#shared/site/guides';

const markdown = new Marked({
  walkTokens(token) {
    // The Help screen has the page's first heading.
    if (token.type === 'heading') token.depth = Number(token.depth) + 1;
    if (token.type === 'image') token.href = `${GUIDES_FOLDER}/${String(token.href)}`;
  },
});

/** Turns the guides into HTML for the Help screen, so that the app needs no Markdown parser. */
export async function renderGuides(folder: string): Promise<void> {
  await mkdir(join(folder, GUIDES_FOLDER), { recursive: true });
  for (const language of LANGUAGES) {
    const guides = GUIDE_NAMES.map(async (name) => {
      const source = await readFile(`docs/guides/${name}.${language}.md`, 'utf8');
      return [name, markdown.parse(source, { async: false })];
    });
    await writeFile(join(folder, guidesFile(language)), JSON.stringify(Object.fromEntries(await Promise.all(guides))));
  }
}
