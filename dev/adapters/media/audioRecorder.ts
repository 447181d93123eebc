import type { AudioRecorder, RecordingProgress } from '@/platform/media';
import type { BrowserFileStorage } from '../storage/fileStorage';

const PROGRESS_INTERVAL_MS = 60;

/** Reports the recorded time and the peak level until the returned function is called, which returns the duration. */
function monitorRecorder(recorder: MediaRecorder, onProgress: (progress: RecordingProgress) => void): () => number {
  const context = new AudioContext();
  const analyser = context.createAnalyser();
  const samples = new Float32Array(analyser.fftSize);
  context.createMediaStreamSource(recorder.stream).connect(analyser);
  let durationMs = 0;
  let previousTimeMs = performance.now();
  const timer = setInterval(() => {
    const elapsedMs = performance.now() - previousTimeMs;
    previousTimeMs += elapsedMs;
    if (recorder.state !== 'recording') return;
    durationMs += elapsedMs;
    analyser.getFloatTimeDomainData(samples);
    onProgress({ durationMs, level: Math.min(1, Math.sqrt(Math.max(0, ...samples))) });
  }, PROGRESS_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    context.close();
    return durationMs;
  };
}

/** Records in the browser's own format, whatever the extension of `outputPath`. */
export function createAudioRecorder(fileStorage: BrowserFileStorage): AudioRecorder {
  let session: { recorder: MediaRecorder; outputPath: string; stopMonitor(): number } | undefined;
  return {
    async startRecording(outputPath, onProgress) {
      const recorder = new MediaRecorder(await navigator.mediaDevices.getUserMedia({ audio: true }));
      recorder.start();
      session = { recorder, outputPath, stopMonitor: monitorRecorder(recorder, onProgress) };
    },
    pauseRecording: async () => session?.recorder.pause(),
    resumeRecording: async () => session?.recorder.resume(),
    async stopRecording() {
      if (!session) throw new Error('stopRecording was called before startRecording');
      const { recorder, outputPath, stopMonitor } = session;
      session = undefined;
      const durationMs = stopMonitor();
      const blob = await new Promise<Blob>((resolve) => {
        recorder.ondataavailable = (event) => resolve(event.data);
        recorder.stop();
      });
      recorder.stream.getTracks().forEach((track) => track.stop());
      await fileStorage.writeBlob(outputPath, blob);
      return durationMs;
    },
  };
}
