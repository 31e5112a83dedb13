import { api } from '#shared/api';
import { askVerification, assign, createCompany, hire, invite, removeMember } from '../actors/companies.ts';
import { samplePdf } from '../actors/deals.ts';
import type { Marketplace } from '../open-marketplace.ts';

export const COMPANY_SECRETS = { charter: 'Устав-компании', invitee: 'invitee@example.com' };

/** The owner runs a company, which holds one draft and has sent one invitation. Their other listings are private. */
export async function makeCompany(market: Marketplace) {
  const { owner } = market;
  const { id } = await createCompany(owner);
  const team = {
    admin: await hire(owner, { id }, await market.newPerson('Директор'), 'admin'),
    colleague: await hire(owner, { id }, await market.newPerson('Коллега')),
    former: await hire(owner, { id }, await market.newPerson('Бывший коллега'), 'admin'),
    invitee: await market.newPerson('Приглашённый', COMPANY_SECRETS.invitee),
    rival: await market.newPerson('Конкурент'),
  };
  await createCompany(team.rival);
  const { document, revision } = await askVerification(owner, { id }, samplePdf(`${COMPANY_SECRETS.charter}.pdf`));
  return {
    team,
    company: { id, revision },
    companyDocument: { id, documentId: document.id },
    companyDraft: await owner.draftListing({ companyId: id }),
    invitation: await invite(owner, { id }, COMPANY_SECRETS.invitee),
  };
}

/** All the owner's listings go to the company, then to a member who is removed, and so back to the owner. */
export async function moveEverythingIn(
  { owner }: Marketplace,
  { company, team, feed }: Awaited<ReturnType<typeof makeCompany>> & { feed: { id: string } },
) {
  await owner.call(api.companies.moveIn, { params: company, body: { all: true } });
  await owner.call(api.feeds.change, { params: feed, body: { companyId: company.id } });
  await assign(owner, company, (await owner.call(api.cabinet.listings, { query: { limit: 100 } })).items, team.former);
  await removeMember(owner, company, team.former);
}
