import Sound from 'react-native-nitro-sound';
import type { AudioRecorder } from '@/platform/media';

const SILENCE_DECIBELS = -50;

function convertDecibelsToLevel(decibels: number): number {
  return Math.min(1, Math.max(0, 1 - decibels / SILENCE_DECIBELS));
}

export function createAudioRecorder(): AudioRecorder {
  // stopRecorder reports no duration, so the last reported position stands for it.
  let durationMs = 0;
  return {
    async startRecording(outputPath, onProgress) {
      durationMs = 0;
      Sound.addRecordBackListener(({ currentPosition, currentMetering = SILENCE_DECIBELS }) => {
        durationMs = Math.max(durationMs, currentPosition);
        onProgress({ durationMs, level: convertDecibelsToLevel(currentMetering) });
      });
      // iOS release builds corrupt the fields of `audioSets`. The default is AAC in MPEG-4.
      const audioSets = undefined;
      const isMeteringEnabled = true;
      await Sound.startRecorder(outputPath, audioSets, isMeteringEnabled);
    },
    async pauseRecording() {
      await Sound.pauseRecorder();
    },
    async resumeRecording() {
      await Sound.resumeRecorder();
    },
    async stopRecording() {
      Sound.removeRecordBackListener();
      await Sound.stopRecorder();
      return durationMs;
    },
  };
}
