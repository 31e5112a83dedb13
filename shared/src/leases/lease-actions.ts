import { closesOn, indexationsOf, type Course } from './lease-course.ts';
import { LEASE_ACTIONS, type Lease, type LeaseAction } from './lease.ts';

type Standing = Course & Pick<Lease, 'origin' | 'side' | 'isShared' | 'proposal' | 'reletting'>;

/** A lease's state follows from its dates, so its rules are conditions and not a table of steps. */
export function leaseActions(lease: Standing, today: string): LeaseAction[] {
  const { origin, side, isShared, terms, earlierTerms, proposal, earlyEnd, reletting } = lease;
  // One's own record can be put right at any time.
  const isOpen = !isShared || today < closesOn(lease);
  const isRunning = isOpen && !earlyEnd;
  const awaitsRenewedTerm = earlierTerms.length > 0 && today < terms.startDate;
  const mayGoOn = isRunning && !reletting?.isLet;
  const allowed: Record<LeaseAction, boolean> = {
    change: isRunning && proposal?.kind !== 'renewal',
    renew: mayGoOn && !awaitsRenewedTerm && proposal?.kind !== 'correction',
    acceptProposal:
      (proposal?.kind === 'renewal' ? mayGoOn : isRunning) && proposal !== null && proposal.proposedAs !== side,
    dropProposal: proposal !== null,
    end: isRunning,
    resume: isOpen && earlyEnd !== null,
    relet: side === 'owner' && !reletting?.isLet,
    letter: side === 'owner' && indexationsOf(lease).length > 0,
    delete: origin === 'elsewhere',
  };
  return LEASE_ACTIONS.filter((action) => allowed[action]);
}
