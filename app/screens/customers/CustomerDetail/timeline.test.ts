import { fireEvent, screen } from '@testing-library/react-native';
import { insertCustomer } from '../../../../test/builders/customers';
import { buildAttachment, insertEvent } from '../../../../test/builders/events';
import { createTestDependencies } from '../../../../test/createTestDependencies';
import { openTimeline } from '../../../../test/eventScreens';
import { pressButton, runInteraction } from '../../../../test/renderApp';

let dependencies;
let player;

beforeEach(async () => {
  dependencies = await createTestDependencies();
  player = dependencies.audioPlayer;
  const attachments = [
    await buildAttachment(dependencies, { type: 'audio', content: 'first', durationSec: 5 }),
    await buildAttachment(dependencies, { type: 'audio', content: 'second', durationSec: 20 }),
    await buildAttachment(dependencies, { type: 'video' }),
  ];
  await insertEvent(dependencies, { customerId: await insertCustomer(dependencies), attachments });
  await openTimeline(dependencies);
});

describe('while the second recording plays', () => {
  beforeEach(() => pressButton('Play recording'));

  test('shows the position', async () => {
    await runInteraction(() => player.listeners.onProgress(4200));

    expect(screen.getByText('0:04 / 0:20')).toBeOnTheScreen();
  });

  test('pauses', async () => {
    await pressButton('Pause playback');

    expect(player.state).toBe('paused');
  });

  test('seeks to the pressed point of the track', async () => {
    const track = screen.getAllByRole('progressbar').at(-1);
    fireEvent(track, 'layout', { nativeEvent: { layout: { width: 200 } } });

    await runInteraction(() => fireEvent(track, 'responderRelease', { nativeEvent: { locationX: 50 } }));

    expect(player.positionMs).toBe(5000);
  });

  test('returns to rest at the end', async () => {
    await runInteraction(() => player.listeners.onEnd());

    expect(screen.getByText('0:20')).toBeOnTheScreen();
  });

  test('plays the first one in its place', async () => {
    await pressButton('Play recording');

    expect(player.content).toBe('first');
    expect(screen.getAllByRole('button', { name: 'Pause playback' })).toHaveLength(1);
  });

  test.each(['Back', 'Video 1'])('stops when the user leaves through %s', async (buttonName) => {
    await pressButton(buttonName);

    expect(player.state).toBe('idle');
  });
});

test('reports a recording that cannot be played', async () => {
  dependencies.fileStorage.files.clear();

  await pressButton('Play recording');

  expect(await screen.findByText('This recording can’t be played.')).toBeOnTheScreen();
});

test('reports a video that cannot be played', async () => {
  await pressButton('Video 1');

  fireEvent(await screen.findByTestId('video-view'), 'error');

  expect(screen.getByText('This video can’t be played')).toBeOnTheScreen();
});
