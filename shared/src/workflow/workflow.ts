export interface Transition {
  readonly from: readonly string[];
  readonly to: string;
  readonly by: readonly string[];
}

export type Table = Readonly<Record<string, Transition>>;
export type State<T extends Table> = T[keyof T]['from'][number] | T[keyof T]['to'];

export interface Workflow<T extends Table> {
  readonly table: T;
  /** The actions open to someone with these roles. */
  actions(state: State<T>, roles: readonly string[]): (keyof T & string)[];
}

export function isFor({ by }: Transition, roles: readonly string[]): boolean {
  return roles.some((role) => by.includes(role));
}

export function workflow<const T extends Table>(table: T): Workflow<T> {
  return {
    table,
    actions: (state, roles) =>
      Object.entries(table)
        .filter(([, transition]) => transition.from.includes(state) && isFor(transition, roles))
        .map(([action]) => action),
  };
}
