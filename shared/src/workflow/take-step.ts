// Apart from the workflows themselves, so that the app's first screen does not load every refusal's words.
import { Refusal } from '../http/refusal.ts';
import { isFor, type State, type Table, type Transition, type Workflow } from './workflow.ts';

/** The step that an action makes. Refuses the wrong person, then the wrong state. */
export function takeStep<T extends Table, Action extends keyof T>(
  { table }: Workflow<T>,
  action: Action,
  state: State<T>,
  roles: readonly string[],
): { from: State<T>; to: T[Action]['to'] } {
  const transition = table[action] as Transition;
  if (!isFor(transition, roles)) throw new Refusal('forbidden');
  if (!transition.from.includes(state)) throw new Refusal('wrong_state');
  return { from: state, to: transition.to };
}
