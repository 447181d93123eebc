import Sound from 'react-native-nitro-sound';
import { audioPlayer } from './audioPlayer';
import { createAudioRecorder } from './audioRecorder';

jest.mock('react-native-nitro-sound', () => {
  const methodNames = `startRecorder stopRecorder addRecordBackListener removeRecordBackListener startPlayer stopPlayer
    addPlayBackListener removePlayBackListener addPlaybackEndListener removePlaybackEndListener`.split(/\s+/);
  return { __esModule: true, default: Object.fromEntries(methodNames.map((name) => [name, jest.fn()])) };
});

beforeEach(() => jest.clearAllMocks());

describe('audioRecorder', () => {
  const onProgress = jest.fn();
  const emitProgress = (event) => Sound.addRecordBackListener.mock.lastCall[0](event);
  let recorder;

  beforeEach(async () => {
    recorder = createAudioRecorder();
    await recorder.startRecording('/cache/a b.m4a', onProgress);
  });

  test('records to a plain path, with metering and without audio settings', () => {
    expect(Sound.startRecorder).toHaveBeenCalledWith('/cache/a b.m4a', undefined, true);
  });

  test.each([
    [-160, 0],
    [-25, 0.5],
    [3, 1],
  ])('converts %d dB to the level %d', (currentMetering, expectedLevel) => {
    emitProgress({ currentPosition: 60, currentMetering });

    expect(onProgress).toHaveBeenCalledWith({ durationMs: 60, level: expectedLevel });
  });

  test('keeps the duration when an interrupted recorder reports the position 0', async () => {
    emitProgress({ currentPosition: 9960 });
    emitProgress({ currentPosition: 0 });

    expect(await recorder.stopRecording()).toBe(9960);
  });

  test('starts the duration of the next recording at 0', async () => {
    emitProgress({ currentPosition: 9960 });
    await recorder.stopRecording();

    await recorder.startRecording('/cache/b.m4a', onProgress);

    expect(await recorder.stopRecording()).toBe(0);
  });
});

describe('audioPlayer', () => {
  const listeners = { onProgress: jest.fn(), onEnd: jest.fn() };

  beforeEach(() => audioPlayer.startPlayback('/My Documents/a.m4a', listeners));

  test('plays an encoded file URI', () => {
    expect(Sound.startPlayer).toHaveBeenCalledWith('file:///My%20Documents/a.m4a');
  });

  test('reports the position in milliseconds', () => {
    Sound.addPlayBackListener.mock.lastCall[0]({ currentPosition: 1500, duration: 10_000 });

    expect(listeners.onProgress).toHaveBeenCalledWith(1500);
  });

  test('reports the end', () => {
    Sound.addPlaybackEndListener.mock.lastCall[0]({ currentPosition: 10_000, duration: 10_000 });

    expect(listeners.onEnd).toHaveBeenCalledTimes(1);
  });

  test('removes both listeners on stop', async () => {
    await audioPlayer.stopPlayback();

    expect(Sound.removePlayBackListener).toHaveBeenCalled();
    expect(Sound.removePlaybackEndListener).toHaveBeenCalled();
  });
});
