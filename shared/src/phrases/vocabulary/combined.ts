/** Each wording of one list followed by each of the next: «свой, отдельный» and «вход» give two. */
export function combined(...lists: string[]): string {
  return lists
    .map((list) => list.split(/,\s+/))
    .reduce((heads, tails) => heads.flatMap((head) => tails.map((tail) => `${head} ${tail}`)))
    .join(', ');
}
