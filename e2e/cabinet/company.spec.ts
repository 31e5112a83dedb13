import type { Page } from '@playwright/test';
import { AGENCY } from '../../server/test/actors/companies.ts';
import { dealAt } from '../../server/test/actors/deals.ts';
import { readablePdf } from '../support/readable-pdf.ts';
import { expect, expectAccessible, expectFits, screenshot, test } from '../support/test.ts';

const tap = (page: Page, name: string | RegExp) =>
  page
    .getByRole('button', { name, exact: typeof name === 'string' })
    .last()
    .click();

test('an agency forms a team, is verified, shares out its listings and keeps them when a broker leaves', async ({
  market,
  open,
}) => {
  test.slow();
  const [director, broker] = [await market.newPerson('Ольга Орлова'), await market.newPerson('Пётр Волков')];
  const shop = await market.publish({ title: 'Магазин у метро', type: 'retail' }, director);
  await market.publish({ title: 'Офис хозяина', offeredBy: 'owner' });

  const admin = await open('/account', { as: director, language: 'ru' });
  await test.step('creates the company and moves a listing in', async () => {
    await admin.getByRole('link', { name: 'Для агентств' }).click();
    await screenshot(admin, 'team-intro');
    await tap(admin, 'Создать компанию');
    await admin.getByRole('textbox', { name: 'ИНН' }).fill('7719402048');
    await admin.getByRole('textbox', { name: 'Название' }).fill(AGENCY.name);
    await admin.keyboard.press('Enter');
    await expect(admin.getByText('Такого ИНН не бывает')).toBeVisible();
    await admin.getByRole('textbox', { name: 'ИНН' }).fill(AGENCY.inn);
    await admin.keyboard.press('Enter');
    await tap(admin, 'Передать все');
    await tap(admin, 'Как агент');
    await tap(admin, 'Передать');
    await expect(admin.getByText('Передано: 1')).toBeVisible();
  });

  await test.step('invites a broker', async () => {
    await tap(admin, 'Пригласить коллегу');
    await admin.getByRole('textbox', { name: 'Почта или телефон' }).fill(broker.email);
    await screenshot(admin, 'team-invite');
    await tap(admin, 'Отправить приглашение');
    await expect(admin.getByText('Приглашение до')).toBeVisible();
    await expect(admin.getByRole('dialog')).toHaveCount(0);
    await expectAccessible(admin);
    await expectFits(admin);
    await screenshot(admin, 'team');
  });

  const colleague = await open('/team', { as: broker, language: 'ru', dark: true });
  await test.step('the broker joins, and makes a draft for the company', async () => {
    await expect(colleague.getByText('Ольга Орлова приглашает вас в команду')).toBeVisible();
    await screenshot(colleague, 'team-invitation');
    await tap(colleague, 'Вступить');
    await expect(admin.getByRole('button', { name: 'Действия: Пётр Волков' })).toBeVisible();
    await colleague.goto('/submissions/new');
    await expect(colleague.getByRole('button', { name: AGENCY.name, pressed: true })).toBeVisible();
    await screenshot(colleague, 'team-form');
    await colleague.getByRole('textbox', { name: 'Заголовок' }).fill('Склад брокера');
    await tap(colleague, /черновик/i);
    await expect(colleague).toHaveURL(/\/submissions\/[\w-]{36}$/);
    const draft = await broker.listing(colleague.url().slice(-36));
    expect(draft).toMatchObject({ companyId: (await director.listing(shop.id)).companyId, offeredBy: 'agent' });
  });

  await test.step('a curator verifies it', async () => {
    const chooser = admin.waitForEvent('filechooser');
    await tap(admin, 'Приложить документ');
    await (
      await chooser
    ).setFiles({ name: 'Выписка.pdf', mimeType: 'application/pdf', buffer: readablePdf(['EGRUL']) });
    await tap(admin, 'Отправить на проверку');
    await expect(admin.getByText('Документы у куратора')).toBeVisible();
    const desk = await open('/curator/companies', { as: market.curator, language: 'ru', wide: true });
    await tap(desk, /Фасад/);
    await expect(desk.getByRole('button', { name: /Выписка\.pdf/ })).toBeVisible();
    await expectAccessible(desk);
    await screenshot(desk, 'company-review');
    await tap(desk, 'Подтвердить');
    await expect(admin.getByText('Куратор проверил компанию')).toBeVisible();
  });

  await test.step('the admin assigns a listing in the table', async () => {
    const cabinet = await open('/cabinet', { as: director, language: 'ru', wide: true });
    await tap(cabinet, /Ольга Орлова.*Магазин у метро/);
    await tap(cabinet, 'Пётр Волков');
    await expect(cabinet.getByRole('button', { name: /Пётр Волков.*Магазин у метро/ })).toBeVisible();
    await cabinet.getByRole('combobox', { name: 'Чьи объявления' }).selectOption('Пётр Волков');
    await cabinet.getByRole('checkbox', { name: 'Выбрать все: 2' }).click();
    await expect(cabinet.getByRole('button', { name: 'Поручить · 2' })).toBeVisible();
    await expectAccessible(cabinet);
    await screenshot(cabinet, 'company-cabinet');
  });

  await test.step('a seeker finds the agent, and the company’s page', async () => {
    const page = await open('/search', { as: market.seeker, language: 'ru' });
    await expect(page.getByRole('article').filter({ hasText: 'Офис хозяина' })).toContainText('Собственник');
    await tap(page, /^Фильтры/);
    await tap(page, 'Агент');
    await tap(page, 'Показать 1 вариант');
    await expect(page.getByRole('article')).toHaveText([/Магазин у метро.*Агент/s]);
    await page.getByRole('link', { name: /Магазин у метро/ }).click();
    const link = page.getByRole('link', { name: /Фасад.*Компания проверена/ });
    await link.scrollIntoViewIfNeeded();
    await screenshot(page, 'company-on-listing');
    await link.click();
    await expect(page.getByRole('heading', { name: 'Объявления · 1' })).toBeVisible();
    await expectAccessible(page);
    await expectFits(page);
    await screenshot(page, 'company-page');
    await page.reload();
    const preview = (name: string) => page.locator(`meta[property="og:${name}"]`);
    await expect(preview('title')).toHaveAttribute('content', /^Агентство «Фасад» — 1\sобъявление$/);
    const picture = await page.request.get((await preview('image').getAttribute('content')) ?? '');
    expect(picture.headers()['content-type']).toBe('image/jpeg');
    await expect(page.getByRole('article')).toHaveCount(1);

    const deal = await dealAt({ ...market, owner: broker }, 'documents_check', shop);
    await colleague.goto(`/deals/${deal.id}`);
    await expect(colleague.getByText('Полномочия агента').first()).toBeAttached();
  });

  await test.step('the broker is removed, and everything stays', async () => {
    await colleague.goto('/team');
    await expect(colleague.getByRole('button', { name: 'Выйти из компании' })).toBeVisible();
    await tap(admin, 'Действия: Пётр Волков');
    await tap(admin, 'Исключить из команды');
    await expect(admin.getByText('Доступ закроется сразу')).toBeVisible();
    await admin.getByRole('dialog', { name: /^Исключить сотрудника/ }).waitFor();
    await admin.locator('kv-sheet-frame').getByRole('button', { name: 'Исключить из команды' }).click();
    await expect(admin.getByRole('listitem').filter({ hasText: 'Ольга Орлова' })).toContainText('2 объявления');
    await expect(colleague.getByRole('heading', { name: 'Работайте командой' })).toBeVisible();
  });
});
