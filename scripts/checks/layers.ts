import { cruise } from 'dependency-cruiser';

/** For each folder, the sibling folders that it imports, each with one import as an example. */
export type FolderImports = Map<string, Map<string, string>>;

/** A folder stands for all that is below it. Imports of types count; tests do not. */
export async function folderImports(...roots: string[]): Promise<FolderImports> {
  const options = {
    includeOnly: roots.map((root) => `^${root}/`),
    exclude: '\\.spec\\.ts$',
    tsPreCompilationDeps: true,
  };
  const { output } = await cruise(roots, options);
  if (typeof output === 'string') throw new Error(output);

  const imports: FolderImports = new Map();
  for (const { source, dependencies } of output.modules) {
    for (const { resolved } of dependencies) {
      const [from, to] = [source.split('/'), resolved.split('/')];
      const depth = from.findIndex((name, place) => name !== to[place]) + 1;
      if (depth === from.length || depth === to.length) continue;
      const [importer, imported] = [from.slice(0, depth).join('/'), to.slice(0, depth).join('/')];
      imports.set(
        importer,
        (imports.get(importer) ?? new Map<string, string>()).set(imported, `${source} → ${resolved}`),
      );
    }
  }
  return imports;
}

/** Each folder's layer: one above the highest that it imports. Throws on a circle, naming the imports that make it. */
export function layersOf(imports: FolderImports): Map<string, number> {
  const layers = new Map<string, number>();
  const layerOf = (folder: string, path: string[]): number => {
    if (path.includes(folder)) {
      const circle = path.slice(path.indexOf(folder));
      const steps = circle.map((each, place) => imports.get(each)?.get(circle[place + 1] ?? folder));
      throw new Error(`Folders import each other in a circle:\n  ${steps.join('\n  ')}`);
    }
    const imported = [...(imports.get(folder)?.keys() ?? [])];
    const layer = layers.get(folder) ?? Math.max(0, ...imported.map((each) => layerOf(each, [...path, folder]) + 1));
    layers.set(folder, layer);
    return layer;
  };
  for (const folder of imports.keys()) layerOf(folder, []);
  return layers;
}
