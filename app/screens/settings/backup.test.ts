import { fireEvent, screen } from '@testing-library/react-native';
import { getSettings } from '@/services/settings';
import { createBackupZip } from '../../../test/builders/backups';
import { insertCustomer } from '../../../test/builders/customers';
import { insertOrder } from '../../../test/builders/orders';
import { createTestDependencies } from '../../../test/createTestDependencies';
import { openTab, pressButton, renderApp, runInteraction, waitUntilHidden } from '../../../test/renderApp';

const DAY_MS = 86_400_000;
const NOTICE = 'Some signed orders have gone a week without a backup.';

let dependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
});

async function openSettings() {
  await renderApp(dependencies);
  await openTab('Settings');
}

async function createBackup() {
  await openSettings();
  await pressButton(/Export backup/);
  await pressButton('Create backup');
}

async function chooseBackupFile(content) {
  await openSettings();
  dependencies.documentPicker.nextSelection = [
    { name: 'a.zip', path: dependencies.fileStorage.addTemporaryFile(content) },
  ];
  await pressButton('Import backup');
  await pressButton('Choose backup file');
}

async function createOtherBackupZip() {
  const source = await createTestDependencies();
  await insertCustomer(source, { businessName: 'Restored customer' });
  return createBackupZip(source);
}

describe('export', () => {
  test('shows the age of a saved backup', async () => {
    await createBackup();

    await pressButton('Save file');

    expect(await screen.findByText('Today')).toBeOnTheScreen();
  });

  test.each([
    ['Yes, it’s saved', expect.any(String)],
    ['Not yet', null],
  ])('records a shared backup according to the answer "%s"', async (answer, expectedInstant) => {
    await createBackup();
    await pressButton('Share');

    await pressButton(answer);

    expect((await getSettings(dependencies)).lastBackupAt).toEqual(expectedInstant);
  });

  test('returns to its first step when it is cancelled', async () => {
    jest
      .spyOn(dependencies.zipArchiver, 'createArchive')
      .mockImplementation((_source, _path, { signal }) => new Promise((_resolve, reject) => (signal.onabort = reject)));
    await createBackup();

    await pressButton('Cancel');

    expect(await screen.findByRole('button', { name: 'Create backup' })).toBeOnTheScreen();
  });

  test('creates one archive on a double tap', async () => {
    const createArchive = jest.spyOn(dependencies.zipArchiver, 'createArchive');
    await openSettings();
    await pressButton(/Export backup/);
    const button = await screen.findByRole('button', { name: 'Create backup' });

    await runInteraction(() => [fireEvent.press(button), fireEvent.press(button)]);

    await screen.findByText('Save file');
    expect(createArchive).toHaveBeenCalledTimes(1);
  });
});

describe('import', () => {
  test('shows the restored records in place of the old ones', async () => {
    await insertCustomer(dependencies, { businessName: 'Old customer' });
    await chooseBackupFile(await createOtherBackupZip());

    await pressButton('Replace all data');
    await pressButton('Replace');

    expect(await screen.findByText('Restored customer')).toBeOnTheScreen();
    expect(screen.queryByText('Old customer')).toBeNull();
  });

  test('deletes the extracted files when the review is left', async () => {
    await chooseBackupFile(await createOtherBackupZip());
    await screen.findByText('Replace all data');

    await pressButton('Back');

    expect(await dependencies.fileStorage.listDirectory('/cache')).toEqual([]);
  });

  test('explains why a file is refused', async () => {
    await chooseBackupFile('code,name,price');

    expect(await screen.findByText(/isn’t an Orderfolio backup/)).toBeOnTheScreen();
  });
});

describe('notice', () => {
  test('is hidden after a dismissal', async () => {
    await insertOrder(dependencies, { status: 'signed' });
    dependencies.clock.advanceTime(7 * DAY_MS);
    await openSettings();
    await screen.findByText(NOTICE);

    await pressButton('Dismiss');

    await waitUntilHidden(NOTICE);
  });
});
