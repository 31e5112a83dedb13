// @vitest-environment happy-dom
import { ownerDevice, picked, World } from '../../../../test/owner-device.ts';
import { inject } from '@angular/core';
import { describe, expect, it } from 'vitest';
import { DeviceDrafts, type DraftIdentity } from '../../../services/listings/device-drafts';
import { fileNameFor } from '../../../utils/file-name-for';
import { ListingEditor } from './listing-editor';

const OFFICE = { listingId: 'office' };

function worldWithOffice() {
  const world = new World();
  world.put('office', { title: 'Офис', dealKind: 'rent', areaM2: 70, price: 100_000 });
  return world;
}

async function start(world: World, identity: DraftIdentity) {
  const device = await ownerDevice(world);
  const editor = device.make(() => new ListingEditor());
  await editor.open(identity);
  await device.settle();
  return {
    ...device,
    editor,
    fields: editor.fields,
    drafts: device.make(() => inject(DeviceDrafts)),
    save: () => editor.send('draft', editor.validate('draft')!),
    reread: () => editor.source.read.reload().then(device.settle),
  };
}

describe('identity', () => {
  it('keeps each new form apart, and makes a listing for each', async () => {
    const world = new World();
    for (const draftId of ['one', 'two']) {
      const { fields, settle } = await start(world, { draftId });
      expect(fields.title.value()).toBe('');
      fields.title.set(draftId);
      await settle();
    }
    for (const draftId of ['one', 'two']) {
      const { save, settle } = await start(world, { draftId });
      await save().then(settle);
    }
    expect([...world.listings.values()].map(({ title }) => title)).toEqual(['one', 'two']);
    expect(world.disk.size).toBe(0);
  });

  it('sends what is typed when a document needs a listing, and stays with that listing', async () => {
    const world = new World();
    const first = await start(world, { draftId: 'one' });
    first.fields.title.set('Склад');
    const { id } = await first.editor.requireListing();
    first.fields.floor.set(2);
    await first.settle();
    expect(world.listings.get(id)).toMatchObject({ title: 'Склад', floor: null });

    const { editor, drafts } = await start(world, { draftId: 'one' });
    expect([editor.listingId(), editor.form.value()]).toMatchObject([id, { title: 'Склад', floor: 2 }]);
    expect(await drafts.unfinished()).toEqual([]);
  });
});

describe('a change made elsewhere', () => {
  it('moves untouched facts, and stays a clash over restarts where both changed one', async () => {
    const world = worldWithOffice();
    const first = await start(world, OFFICE);
    first.fields.price.set(90_000);
    first.fields.floor.set(3);
    await first.settle();
    world.put('office', { price: 80_000, title: 'Новый офис' });

    for (let restart = 0; restart < 2; restart++) {
      const { editor, fields } = await start(world, OFFICE);
      expect(editor.form.value()).toMatchObject({ title: 'Новый офис', price: 90_000, floor: 3 });
      expect(editor.clashes()).toEqual(['price']);
      expect(fields.price.problem()).toMatchObject({ ru: expect.stringMatching(/80\s000/) });
    }
  });

  it('refuses a save over an unseen version, which then goes with that version’s facts', async () => {
    const world = worldWithOffice();
    const { fields, save, reread } = await start(world, OFFICE);
    fields.floor.set(3);
    world.put('office', { price: 80_000 });
    await expect(save()).rejects.toMatchObject({ status: 409 });
    await reread();
    expect(await save()).toMatchObject({ floor: 3, price: 80_000 });
  });

  it('is not what a save with a lost reply looks like', async () => {
    const world = worldWithOffice();
    const { editor, fields, save, reread } = await start(world, OFFICE);
    fields.title.set('Первое');
    world.losesNextReply = true;
    await expect(save()).rejects.toMatchObject({ status: 0 });
    fields.title.set('Второе');
    await reread();
    expect([fields.title.value(), fields.title.problem(), editor.clashes()]).toEqual(['Второе', undefined, []]);
  });

  it('brings its photos beside those still on their way, and Discard drops only the latter', async () => {
    const world = worldWithOffice();
    const first = await start(world, OFFICE);
    await first.editor.photos.addFiles(picked('mine')).then(first.settle);
    world.put('office', { photos: ['theirs'] });

    const { editor, finishUpload, settle } = await start(world, OFFICE);
    await finishUpload().then(settle);
    expect(editor.photos.ids()).toEqual(['theirs', 'mine']);
    editor.discardChanges();
    await settle();
    expect([editor.photos.ids(), world.disk.size]).toEqual([['theirs'], 0]);
  });
});

describe('a rent per m²', () => {
  it('comes back as typed after a save, follows the area, and is set aside for a sale', async () => {
    const world = worldWithOffice();
    const first = await start(world, OFFICE);
    first.fields.rentUnit.set('m2_year');
    expect([first.fields.price.value(), first.editor.hasChanges()]).toEqual([17_142.86, false]);
    first.fields.price.set(48_000);
    await first.save().then(first.settle);

    const { editor, fields } = await start(world, OFFICE);
    fields.areaM2.set(75);
    expect([fields.rentUnit.value(), fields.price.value(), editor.form.value().price]).toEqual([
      'm2_year',
      48_000,
      300_000,
    ]);
    fields.dealKind.set('sale');
    expect(editor.form.value().price).toBeNull();
    fields.dealKind.set('rent');
    expect([fields.price.value(), editor.form.value().price]).toEqual([48_000, 300_000]);
  });

  it('does not reprice a listing whose area was changed elsewhere', async () => {
    const world = worldWithOffice();
    const { editor, fields, reread } = await start(world, OFFICE);
    fields.rentUnit.set('m2_month');
    world.put('office', { areaM2: 80 });
    await reread();
    expect([fields.rentUnit.value(), fields.price.value(), editor.hasChanges()]).toEqual(['month', 100_000, false]);
  });
});

describe('what release 0.1.0 left on a device', () => {
  function leave(world: World, files: Record<string, unknown>) {
    for (const [key, value] of Object.entries(files)) world.disk.set(fileNameFor(key), JSON.stringify(value));
  }

  it('opens a new listing whole, with its unsent photo and its unanswered request', async () => {
    const world = new World();
    world.put('of earlier', {});
    const photos = [
      { key: 'k1', fileId: 'sent' },
      { key: 'k2', fileId: null },
    ];
    leave(world, {
      'submission-new': { changes: { title: 'Склад', price: 5, photos: ['sent'] }, photos },
      'photo k2': btoa('unsent'),
      'key of a new listing': 'earlier',
    });
    const unfinished = await (await start(world, { draftId: 'another' })).drafts.unfinished();
    expect(unfinished).toHaveLength(1);

    const { editor, finishUpload, settle } = await start(world, { draftId: unfinished[0]!.draftId });
    await finishUpload().then(settle);
    expect(editor.form.value()).toMatchObject({ title: 'Склад', price: 5, photos: ['sent', 'unsent'] });
    expect((await editor.requireListing()).id).toBe('of earlier');
  });

  it('opens an edit on its own listing, and not in a new form', async () => {
    const world = worldWithOffice();
    leave(world, {
      'submission-new': { listingId: 'office', changes: {} },
      'submission-office': { listingId: 'office', changes: { price: 90_000 } },
    });
    const fresh = await start(world, { draftId: 'one' });
    expect([fresh.editor.listingId(), await fresh.drafts.unfinished()]).toEqual([undefined, []]);
    const { editor } = await start(world, OFFICE);
    expect([editor.form.value(), editor.clashes()]).toMatchObject([{ title: 'Офис', price: 90_000 }, []]);
  });
});
