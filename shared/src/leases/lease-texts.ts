import type { Text } from '../language/language.ts';
import type { Lease, LeaseSide, Milestone } from './lease.ts';

export const leaseStatusNames: Record<Lease['status'], Text> = {
  upcoming: { en: 'Not started', ru: 'Ещё не началась' },
  active: { en: 'Running', ru: 'Действует' },
  ended: { en: 'Ended', ru: 'Завершена' },
};

export const leaseSideNames: Record<LeaseSide, Text> = {
  owner: { en: 'Landlord', ru: 'Арендодатель' },
  tenant: { en: 'Tenant', ru: 'Арендатор' },
};

export const milestoneNames: Record<Milestone['kind'], Text> = {
  indexation: { en: 'Indexation', ru: 'Индексация' },
  notice: { en: 'Notice deadline', ru: 'Срок уведомления' },
  end: { en: 'Last day', ru: 'Последний день' },
};
