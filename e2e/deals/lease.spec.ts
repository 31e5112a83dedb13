import { dealAt } from '../../server/test/actors/deals.ts';
import { expect, expectAccessible, screenshot, test } from '../support/test.ts';
import {
  chooseFile,
  expectStage,
  openItem,
  pickTime,
  press,
  pressInSheet,
  sheet,
  withReason,
  showCard,
  showChat,
  showDetails,
} from './room-steps.ts';

const LEASE = { dealKind: 'rent', title: 'Кафе у парка', price: 300_000, deposit: 600_000, minTermMonths: 11 } as const;

test('three people take a lease through a viewing, new terms and a moved signing', async ({ market, open }) => {
  test.slow();
  const cast = { ...market, curator: await market.newCurator('Мария Орлова') };
  const deal = await dealAt(cast, 'documents_check', LEASE);
  const seeker = await open(`/deals/${deal.id}`, { as: cast.seeker, timeZone: 'Asia/Yekaterinburg' });
  const owner = await open(`/deals/${deal.id}`, { as: cast.owner, wide: true, dark: true });
  const curator = await open(`/deals/${deal.id}`, { as: cast.curator });
  const registration = seeker.getByRole('button', { name: /State registration/ });

  await test.step('a viewing, in two time zones', async () => {
    await showDetails(seeker);
    await press(seeker, 'Propose a viewing');
    await pickTime(seeker, 1, '14:00');
    await pressInSheet(seeker, 'Propose');
    await expect(seeker.getByRole('heading', { name: /Viewing .*14:00 \(12:00 Moscow time\)/ })).toBeVisible();
    await expect(owner.getByRole('heading', { name: /Viewing .*12:00$/ })).toBeVisible();
    await press(owner, 'Accept');
  });

  await test.step('a counter-offer, on a term that needs registration', async () => {
    await showDetails(seeker);
    await expect(registration).toBeHidden();
    await press(seeker, 'Make an offer');
    await sheet(seeker).getByLabel('Price').fill('250000');
    await sheet(seeker).getByLabel('Term').fill('24');
    await expectAccessible(seeker);
    await screenshot(seeker, 'offer-sheet');
    await pressInSheet(seeker, 'Send the offer');
    await press(owner, 'Counter-offer');
    await sheet(owner).getByLabel('Price').fill('280000');
    await sheet(owner).getByLabel('Rent-free period').fill('2');
    await pressInSheet(owner, 'Send the offer');
    await expect(seeker.getByRole('heading', { name: /Offer: 280\s000\s₽ per month/ })).toBeInViewport();
    await screenshot(seeker, 'offer');
    await press(seeker, 'Accept');
    await pressInSheet(seeker, 'Accept');
    await showDetails(seeker);
    await expect(registration).toBeVisible();
  });

  await test.step('a returned document, and an attachment', async () => {
    await openItem(seeker, 'Applicant’s details and authority', 'Upload');
    await chooseFile(seeker, 'Upload', 'Карточка.pdf');
    await openItem(curator, 'Applicant’s details and authority', 'In review');
    await withReason(curator, 'Return', 'Нет доверенности');
    await showChat(seeker);
    await expect(seeker.getByRole('log')).toContainText('Нет доверенности');
    await chooseFile(seeker, 'Attach a file', 'Меню.pdf');
    await expect(owner.getByRole('button', { name: /Open Меню\.pdf/ })).toBeInViewport();
  });

  await test.step('a signing that the curator moves and accepts for both', async () => {
    await press(owner, 'Propose appointment');
    await pickTime(owner, 2, '12:00');
    await pressInSheet(owner, 'Propose');
    await press(seeker, 'Accept');
    await showChat(curator);
    await press(curator, 'Confirm');
    await expectStage('Appointment set', curator);
    await showCard(curator, 'Signing');
    await press(curator, 'Propose another');
    await pickTime(curator, 4, '16:00');
    await pressInSheet(curator, 'Propose');
    await expectStage('Documents check', curator, seeker, owner);
    await press(curator, 'Accept on their behalf');
    await press(curator, 'Confirm');
    await expectStage('Appointment set', curator, seeker, owner);
    await expect(owner.getByText('Owner: the curator agreed for them')).toBeVisible();
    await expectAccessible(owner);
    await screenshot(owner, 'room-dark-wide');
  });

  await curator.goto('/curator/agenda');
  await expect(curator.getByRole('link', { name: /12:00 Viewing: Кафе у парка/ })).toBeVisible();
  await expectAccessible(curator);
  await screenshot(curator, 'agenda');
  await curator.getByRole('link', { name: /16:00 Signing: Кафе у парка/ }).click();
  await showCard(curator, 'Signing');
  await withReason(curator, 'Mark as signed', 'Подписали на просмотре');
  await withReason(curator, 'Complete the deal', 'Ключи переданы');
  for (const page of [seeker, owner]) await expect(page.getByText('The deal is completed')).toBeVisible();
});
