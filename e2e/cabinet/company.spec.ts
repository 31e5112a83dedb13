import type { Page } from '@playwright/test';
import { AGENCY, askVerification, createCompany, invite } from '../../server/test/actors/companies.ts';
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
    await expect(admin.getByRole('link', { name: /Магазин у метро/ })).toBeVisible();
    await expect(admin.getByRole('link', { name: 'Мои помещения' })).toBeVisible();
    await expect(admin.getByRole('link', { name: /Мои здания|из файла/ })).toHaveCount(0);
    await admin.getByText('Для агентств').click();
    await screenshot(admin, 'account-foot');
    await admin.getByRole('link', { name: 'Компания', exact: true }).click();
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
    expect(await (await page.request.get('/sitemap.xml')).text()).toContain(`<loc>${page.url()}</loc>`);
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

test('a broker joins by the link, moves a listing in and takes over from an admin, who leaves', async ({
  market,
  open,
}) => {
  test.slow();
  const [director, broker] = [await market.newPerson('Ольга Орлова'), await market.newPerson('Пётр Волков')];
  const company = await createCompany(director);
  const office = await market.publish({ title: 'Офис компании', companyId: company.id }, director);
  const [shop, kept] = [
    await market.publish({ title: 'Магазин' }, broker),
    await market.publish({ title: 'Гараж' }, broker),
  ];
  const link = `/invitations/${(await invite(director, company, broker.email)).id}`;
  const confirm = (page: Page, name: string) => page.locator('kv-sheet-frame').getByRole('button', { name }).click();

  const page = await open(link, { as: broker, language: 'ru', wide: true });
  await test.step('only the invited address joins, even with two taps', async () => {
    const stranger = await open(link, { as: market.seeker, language: 'ru' });
    await expect(stranger.getByRole('heading', { name: 'Приглашение не найдено' })).toBeVisible();
    await expect(stranger.getByText('Фасад')).toHaveCount(0);
    await screenshot(stranger, 'invitation-stranger');
    await expect(page.getByText('Ольга Орлова приглашает вас в команду')).toBeVisible();
    await expectAccessible(page);
    await screenshot(page, 'invitation-page');
    await page.getByRole('button', { name: 'Вступить' }).dblclick();
    await expect(page.getByRole('heading', { name: 'Команда · 2' })).toBeVisible();
  });

  await test.step('moves the ticked listing in', async () => {
    await page.getByRole('link', { name: 'Выбрать' }).click();
    await page.getByRole('checkbox', { name: /Магазин/ }).click();
    await screenshot(page, 'cabinet-move-in');
    await tap(page, /^Передать компании/);
    await tap(page, 'Как агент');
    await confirm(page, 'Передать');
    await expect(page.getByText('Передано: 1')).toBeVisible();
    await expect(page.getByRole('checkbox', { name: /Магазин/ })).toHaveCount(0);
    await expect(page.getByRole('button', { name: /^Передать компании/ })).toHaveCount(0);
    expect(await broker.listing(shop.id)).toMatchObject({ companyId: company.id, status: 'published' });
    expect((await broker.listing(kept.id)).companyId).toBeNull();
  });

  const admin = await open('/team', { as: director, language: 'ru', dark: true });
  await test.step('a curator returns the company, which stays out of the sitemap', async () => {
    await askVerification(director, company);
    const desk = await open('/curator/companies', { as: market.curator, language: 'ru' });
    await tap(desk, /Фасад/);
    await tap(desk, 'Вернуть');
    await desk.getByRole('textbox', { name: 'Замечание для компании' }).fill('Выписка старше месяца');
    await screenshot(desk, 'company-return');
    await tap(desk, 'Вернуть');
    await expect(desk.getByText('Здесь нет компаний')).toBeVisible();
    await admin.getByText('Выписка старше месяца').scrollIntoViewIfNeeded();
    await screenshot(admin, 'team-returned');
    expect(await (await desk.request.get('/sitemap-companies.xml')).text()).toMatch(/<urlset[^>]*><\/urlset>/);
  });

  await test.step('the last admin names another, steps down and leaves', async () => {
    await page.goto('/team');
    await expect(admin.getByText('Вы единственный администратор')).toBeVisible();
    await tap(admin, 'Действия: Пётр Волков');
    await tap(admin, 'Сделать администратором');
    await confirm(admin, 'Сделать администратором');
    await expect(page.getByRole('button', { name: 'Пригласить коллегу' })).toBeVisible();
    await expect(admin.getByText('Вы единственный администратор')).toHaveCount(0);
    await tap(admin, 'Действия: Ольга Орлова');
    await tap(admin, 'Сделать брокером');
    await expect(admin.getByText('Вернуть роль сможет')).toBeVisible();
    await screenshot(admin, 'team-step-down');
    await confirm(admin, 'Стать брокером');
    await expect(admin.getByRole('button', { name: 'Пригласить коллегу' })).toHaveCount(0);
    await expect(admin.getByRole('dialog')).toHaveCount(0);
    await tap(admin, 'Выйти из компании');
    await confirm(admin, 'Выйти из компании');
    await expect(admin.getByRole('heading', { name: 'Работайте командой' })).toBeVisible();
    await expect(page.getByRole('heading', { name: 'Команда · 1' })).toBeVisible();
    expect((await broker.listing(office.id)).ownerId).toBe(broker.id);
  });
});
