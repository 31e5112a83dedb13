import { asEmailOrPhone } from '#shared/accounts/way-in';
import { companiesApi } from '#shared/companies/companies-api';
import type { MemberRole } from '#shared/companies/membership';
import type { Marketplace } from '../open-marketplace.ts';
import type { Person } from '../person.ts';
import { samplePdf } from './deals.ts';

interface Ref {
  id: string;
}

export const AGENCY = { name: 'Агентство «Фасад»', inn: '7719402047' };

export const createCompany = (admin: Person, body = AGENCY) => admin.call(companiesApi.create, { body });

export const readTeam = (member: Person, { id }: Ref) => member.call(companiesApi.team, { params: { id } });

export const invite = (admin: Person, { id }: Ref, identifier: string, role: MemberRole = 'broker') =>
  admin.call(companiesApi.invite, { params: { id }, body: { ...asEmailOrPhone(identifier), role } });

export async function hire(admin: Person, company: Ref, person: Person, role?: MemberRole) {
  await person.call(companiesApi.accept, { params: await invite(admin, company, person.email, role) });
  return person;
}

export const removeMember = (by: Person, { id }: Ref, member: Ref) =>
  by.call(companiesApi.removeMember, { params: { id, userId: member.id } });

export const assign = (admin: Person, { id }: Ref, listings: Ref[], to: Ref) =>
  admin.call(companiesApi.assign, {
    params: { id },
    body: { listingIds: listings.map(({ id }) => id), userId: to.id },
  });

export async function askVerification(admin: Person, { id }: Ref, file = samplePdf('Выписка ЕГРЮЛ.pdf')) {
  const document = await admin.call(companiesApi.addDocument, { params: { id }, file });
  return { ...(await admin.call(companiesApi.requestVerification, { params: { id } })), document };
}

/** A company with an admin and two brokers. */
export async function openAgency(market: Pick<Marketplace, 'newPerson'>) {
  const admin = await market.newPerson('Директор');
  const company = await createCompany(admin);
  const broker = await hire(admin, company, await market.newPerson('Брокер'));
  const colleague = await hire(admin, company, await market.newPerson('Коллега'));
  return { company, admin, broker, colleague };
}
