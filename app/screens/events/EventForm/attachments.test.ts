import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { selectUnfinishedForms } from '@/database/eventRepository';
import { AppError } from '@/domain/errors';
import { insertCustomer } from '../../../../test/builders/customers';
import { changeAppState } from '../../../../test/changeAppState';
import { createTestDependencies } from '../../../../test/createTestDependencies';
import { openNewEventForm, recordAudio } from '../../../../test/eventScreens';
import { fillField, pressButton, runInteraction, waitUntilHidden } from '../../../../test/renderApp';

let dependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
  await insertCustomer(dependencies);
  await openNewEventForm(dependencies);
});

function selectPhotos(...contents) {
  dependencies.mediaPicker.nextSelection = contents.map((content) => ({
    type: 'image',
    path: dependencies.fileStorage.addTemporaryFile(content, 'jpg'),
    durationSec: null,
  }));
}

async function attachPhoto() {
  selectPhotos('photo');
  await pressButton('Photo');
  await screen.findByRole('button', { name: 'Photo 1' });
}

async function saveForm() {
  await pressButton('Save event');
  await waitUntilHidden('Save event');
}

async function discardForm() {
  await pressButton('Close');
  await pressButton('Discard');
  await waitUntilHidden('Save event');
}

const expectNoFiles = () => waitFor(() => expect([...dependencies.fileStorage.files.keys()]).toEqual([]));

test('shows a saved video with its duration', async () => {
  const path = dependencies.fileStorage.addTemporaryFile('video', 'mov');
  dependencies.mediaPicker.nextSelection = [{ type: 'video', path, durationSec: 75 }];
  await pressButton('Video');

  await saveForm();

  expect(await screen.findByRole('button', { name: 'Video 1' })).toHaveTextContent(/1:15/);
});

test('attaches the readable photos of a selection and reports the other', async () => {
  selectPhotos('first', 'corrupt', 'third');

  await pressButton('Library');

  expect(await screen.findByText(/image can’t be read/)).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^Photo \d/ })).toHaveLength(2);
});

test('excludes a pause from the duration', async () => {
  await recordAudio(dependencies, 3000);
  await pressButton('Pause recording');
  await runInteraction(() => dependencies.audioRecorder.advanceTime(20_000));
  await pressButton('Resume recording');
  await runInteraction(() => dependencies.audioRecorder.advanceTime(2000));

  expect(screen.getByText('0:05')).toBeOnTheScreen();
});

test('stops and stores a recording when the app moves to the background', async () => {
  await recordAudio(dependencies, 7000);

  await changeAppState('background');

  const [{ draft }] = await selectUnfinishedForms(dependencies.database);
  expect(draft.attachments).toMatchObject([{ type: 'audio', durationSec: 7 }]);
});

test('includes a running recording in the saved event', async () => {
  await recordAudio(dependencies, 4000);

  await saveForm();

  expect(await screen.findByText('0:04')).toBeOnTheScreen();
});

test('reports a recorder that fails to start', async () => {
  dependencies.audioRecorder.startRecording = () => Promise.reject(new Error('Audio session is busy'));

  await pressButton('Audio');

  expect(await screen.findByText(/recording didn’t work/)).toBeOnTheScreen();
});

test('keeps the recording for a second attempt when the save fails', async () => {
  await recordAudio(dependencies, 4000);
  dependencies.sqlDriver.isDiskFull = true;
  await pressButton('Save event');
  await screen.findByText(/storage is full/);
  dependencies.sqlDriver.isDiskFull = false;

  await saveForm();

  await pressButton('Play recording');
  expect(dependencies.audioPlayer.content).toBe('4000 ms of audio');
});

test('leaves no files after a discard, even of a running recording', async () => {
  await attachPhoto();
  await recordAudio(dependencies, 2000);

  await discardForm();

  await expectNoFiles();
  expect(dependencies.audioRecorder.state).toBe('idle');
});

test('leaves no draft after a discard', async () => {
  await fillField('Notes', 'Unsaved');
  await changeAppState('background');

  await discardForm();

  expect(await selectUnfinishedForms(dependencies.database)).toEqual([]);
});

test('leaves no draft when an unchanged form closes after a cancelled camera', async () => {
  await pressButton('Photo');

  await pressButton('Close');

  await waitUntilHidden('Save event');
  expect(await selectUnfinishedForms(dependencies.database)).toEqual([]);
});

test('leaves no files of a photo that was removed before the save', async () => {
  await attachPhoto();
  await pressButton('Remove Photo 1');
  await pressButton('Remove');

  await saveForm();

  await expectNoFiles();
});

test('keeps a photo whose removal is cancelled', async () => {
  await attachPhoto();

  await pressButton('Remove Photo 1');
  await pressButton('Cancel');

  expect(await screen.findByRole('button', { name: 'Photo 1' })).toBeOnTheScreen();
});

test('Video does not request the microphone on Android', async () => {
  const replacedPlatform = jest.replaceProperty(Platform, 'OS', 'android');

  await pressButton('Video').finally(() => replacedPlatform.restore());

  expect(dependencies.permissionManager.statuses).toMatchObject({ camera: 'granted', microphone: 'requestable' });
});

test.each([
  ['Photo', 'camera', /needs the camera/],
  ['Video', 'microphone', /needs the microphone/],
  ['Audio', 'microphone', /needs the microphone/],
])('%s gives the reason and opens the settings when the %s is denied', async (buttonName, permission, reason) => {
  dependencies.permissionManager.statuses[permission] = 'denied';

  await pressButton(buttonName);
  expect(await screen.findByText(reason)).toBeOnTheScreen();
  await pressButton('Open settings');

  expect(dependencies.permissionManager.openSettingsCount).toBe(1);
});

test('Library gives the reason and opens the settings when it is denied', async () => {
  dependencies.mediaPicker.pickMedia = () => Promise.reject(new AppError('mediaAccessDenied', 'errorCode=permission'));

  await pressButton('Library');
  expect(await screen.findByText(/needs access to your photos/)).toBeOnTheScreen();
  await pressButton('Open settings');

  expect(dependencies.permissionManager.openSettingsCount).toBe(1);
});

test('records once the microphone has been allowed in the settings', async () => {
  dependencies.permissionManager.statuses.microphone = 'denied';
  await pressButton('Audio');
  await pressButton('Open settings');
  dependencies.permissionManager.statuses.microphone = 'granted';

  await pressButton('Audio');

  expect(dependencies.audioRecorder.state).toBe('recording');
});

test('disables the other sources while media is being added', async () => {
  dependencies.mediaPicker.pickMedia = () => new Promise(() => undefined);

  await pressButton('Library');

  expect(screen.getByRole('button', { name: 'Audio' })).toBeDisabled();
});
