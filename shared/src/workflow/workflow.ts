import { Refusal } from '../http/refusal.ts';

interface Transition {
  readonly from: readonly string[];
  readonly to: string;
  readonly by: readonly string[];
}

type Table = Readonly<Record<string, Transition>>;
type State<T extends Table> = T[keyof T]['from'][number] | T[keyof T]['to'];

export interface Workflow<T extends Table> {
  readonly table: T;
  /** The actions open to someone with these roles. */
  actions(state: State<T>, roles: readonly string[]): (keyof T & string)[];
  /** The step that an action makes. Refuses the wrong person, then the wrong state. */
  take<Action extends keyof T>(
    action: Action,
    state: State<T>,
    roles: readonly string[],
  ): { from: State<T>; to: T[Action]['to'] };
}

export function workflow<const T extends Table>(table: T): Workflow<T> {
  const isFor = ({ by }: Transition, roles: readonly string[]): boolean => roles.some((role) => by.includes(role));
  return {
    table,
    actions: (state, roles) =>
      Object.entries(table)
        .filter(([, transition]) => transition.from.includes(state) && isFor(transition, roles))
        .map(([action]) => action),
    take(action, state, roles) {
      const transition = table[action] as Transition;
      if (!isFor(transition, roles)) throw new Refusal('forbidden');
      if (!transition.from.includes(state)) throw new Refusal('wrong_state');
      return { from: state, to: transition.to };
    },
  };
}
