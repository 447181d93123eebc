import type { PlaybackListeners, RecordingProgress } from '@/platform/media';
import type { FakeFileStorage } from '../storage/fileStorage';

export function createFakeAudioRecorder(fileStorage: FakeFileStorage) {
  let session: { outputPath: string; durationMs: number; onProgress(progress: RecordingProgress): void };
  const recorder = {
    state: 'idle' as 'idle' | 'recording' | 'paused',
    /** Test action: time passes, and is recorded unless the recorder is paused. */
    advanceTime(durationMs: number): void {
      if (recorder.state !== 'recording') return;
      session.durationMs += durationMs;
      session.onProgress({ durationMs: session.durationMs, level: 0.5 });
    },
    async startRecording(outputPath: string, onProgress: (progress: RecordingProgress) => void): Promise<void> {
      await fileStorage.writeText(outputPath, '');
      session = { outputPath, durationMs: 0, onProgress };
      recorder.state = 'recording';
    },
    async pauseRecording(): Promise<void> {
      recorder.state = 'paused';
    },
    async resumeRecording(): Promise<void> {
      recorder.state = 'recording';
    },
    async stopRecording(): Promise<number> {
      if (recorder.state === 'idle') throw new Error('stopRecording was called with state=idle');
      recorder.state = 'idle';
      await fileStorage.writeText(session.outputPath, `${session.durationMs} ms of audio`);
      return session.durationMs;
    },
  };
  return recorder;
}

export function createFakeAudioPlayer(fileStorage: FakeFileStorage) {
  const player = {
    state: 'idle' as 'idle' | 'playing' | 'paused',
    /** The content of the file that was started last. */
    content: '',
    positionMs: 0,
    /** Test action: call these to report progress or the end. */
    listeners: undefined as PlaybackListeners | undefined,
    async startPlayback(path: string, listeners: PlaybackListeners): Promise<void> {
      Object.assign(player, { content: await fileStorage.readText(path), state: 'playing', positionMs: 0, listeners });
    },
    async pausePlayback(): Promise<void> {
      player.state = 'paused';
    },
    async resumePlayback(): Promise<void> {
      player.state = 'playing';
    },
    async seekPlayback(positionMs: number): Promise<void> {
      player.positionMs = positionMs;
    },
    async stopPlayback(): Promise<void> {
      Object.assign(player, { state: 'idle', listeners: undefined });
    },
  };
  return player;
}
