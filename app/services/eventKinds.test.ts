import { selectEventKinds } from '@/database/eventKindRepository';
import { DIRECT_VISIT_KIND_ID } from '@/domain/eventKind';
import { i18n } from '@/lang';
import { translateEventKind } from '@/lang/translateEventKind';
import { insertEvent } from '../../test/builders/events';
import { createTestDependencies } from '../../test/createTestDependencies';
import { deleteEventKind, saveEventKind } from './eventKinds';

let dependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
  await saveEventKind(dependencies, { id: 'tasting', name: 'Tasting' });
});

async function listKindNames(language = 'en') {
  const kinds = await selectEventKinds(dependencies.database);
  return kinds.map((kind) => translateEventKind(i18n.getFixedT(language), kind));
}

test('lists the translated built-in kinds before the own kinds', async () => {
  expect(await listKindNames('it')).toEqual([
    'Visita diretta',
    'Telefonata',
    'Mailing',
    'Contatto in fiera',
    'Visita a domicilio',
    'Tasting',
  ]);
});

test('shows the new name of a renamed built-in kind in every language', async () => {
  await saveEventKind(dependencies, { id: DIRECT_VISIT_KIND_ID, name: 'Shop visit' });

  expect((await listKindNames('it'))[0]).toBe('Shop visit');
});

test('keeps translating a built-in kind that is saved unchanged', async () => {
  await saveEventKind(dependencies, { id: DIRECT_VISIT_KIND_ID, name: 'Direct visit' });

  expect((await listKindNames('it'))[0]).toBe('Visita diretta');
});

test.each([' tasting ', 'PHONE CALL'])('rejects the duplicate name "%s"', async (name) => {
  await expect(saveEventKind(dependencies, { id: 'other', name })).rejects.toMatchObject({
    code: 'eventKindNameTaken',
  });
});

test('deletes an unused kind', async () => {
  await deleteEventKind(dependencies, 'tasting');

  expect(await listKindNames()).not.toContain('Tasting');
});

test('refuses to delete a kind that an event uses', async () => {
  await insertEvent(dependencies, { kindId: 'tasting' });

  await expect(deleteEventKind(dependencies, 'tasting')).rejects.toMatchObject({ code: 'eventKindInUse' });
});

test('refuses to delete a built-in kind', async () => {
  await expect(deleteEventKind(dependencies, DIRECT_VISIT_KIND_ID)).rejects.toMatchObject({ code: 'eventKindBuiltIn' });
});
