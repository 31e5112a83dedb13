import { Identifier } from '#shared/accounts/way-in';

/** Reads the argument that names an account. */
export function parseIdentifier(typed: string): string {
  const { data } = Identifier.safeParse(typed);
  if (!data) throw new Error(`"${typed}" is not an e-mail address or a Russian mobile number`);
  return data;
}
