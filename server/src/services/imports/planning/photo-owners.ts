/** Cyrillic letters, and the Latin ones that look the same in capitals. */
const [CYRILLIC, LATIN] = ['авекмнорстух', 'abekmhopctyx'];

const latinised = (name: string): string =>
  name.replace(/[а-я]/g, (letter) => LATIN[CYRILLIC.indexOf(letter)] ?? letter);
const shapeOf = (name: string): string => latinised(name).replace(/\d+/g, '0');

export interface PhotoPlace {
  folders: string[];
  stem: string;
}

export interface PhotoOwner {
  /** Of the row that the picture is named for. */
  id: string | undefined;
  /** It lies in one unit's folder, so its own name means nothing outside it. */
  isInUnitFolder: boolean;
}

/** Tells whose a picture is. Its folder decides: `4/1.jpg` is a picture of unit 4, even when the file has no such unit. */
export function ownerFinder(ids: string[], places: PhotoPlace[]): (place: PhotoPlace) => PhotoOwner {
  const exact = new Set(ids);
  const lookAlikes = Map.groupBy(exact, latinised);
  const shapes = new Set(ids.filter((id) => /\d/.test(id)).map(shapeOf));
  const idNamed = (name: string): string | undefined => {
    const alike = lookAlikes.get(latinised(name));
    return exact.has(name) ? name : alike?.length === 1 ? alike[0] : undefined;
  };
  const byStem = Map.groupBy(places, ({ stem }) => stem);
  const repeatedStems = new Set(
    byStem.keys().filter((stem) => new Set(byStem.get(stem)?.map(({ folders }) => folders.join('/'))).size > 1),
  );

  return ({ folders, stem }) => {
    const folder = folders.findLast((name) => idNamed(name) !== undefined || shapes.has(shapeOf(name)));
    if (folder !== undefined) return { id: idNamed(folder), isInUnitFolder: true };
    // Several folders that each have a `1.jpg` number their own pictures.
    if (folders.length > 0 && /^\d+$/.test(stem) && repeatedStems.has(stem))
      return { id: undefined, isInUnitFolder: true };
    return { id: idNamed(stem) ?? idNamed(stem.replace(/[ _-]+\(?\d+\)?$/, '')), isInUnitFolder: false };
  };
}
