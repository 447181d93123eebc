import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useAdapters } from '@/context/AdaptersContext';
import { useFeedback } from '@/context/FeedbackContext';
import { AppError, serializeError } from '@/domain/errors';
import { useBackgroundEffect } from '@/hooks/useBackgroundEffect';
import { useLeaveEffect } from '@/hooks/useLeaveEffect';
import { usePermissionRequest } from '@/hooks/usePermissionRequest';
import type { RecordingProgress } from '@/platform/media';
import type { CapturedMedia } from '@/services/attachments';
import { createTemporaryPath } from '@/services/temporaryFiles';

export type AudioRecording = ReturnType<typeof useAudioRecording>;

/** Records audio. A recording also stops, and goes to `onRecorded`, when the user leaves the screen or the app. */
export function useAudioRecording(onRecorded: (media: CapturedMedia) => Promise<void>) {
  const navigation = useNavigation();
  const { audioRecorder, fileStorage } = useAdapters();
  const { showError } = useFeedback();
  const requestPermission = usePermissionRequest();
  const [status, setStatus] = useState<'idle' | 'recording' | 'paused'>('idle');
  const outputPathRef = useRef<string | null>(null);
  /** Set by the recording bar, so that progress does not render the whole form. */
  const progressListenerRef = useRef<((progress: RecordingProgress) => void) | null>(null);

  async function abandonRecording(outputPath: string, error: unknown): Promise<never> {
    await fileStorage.deletePath(outputPath);
    const { code, message } = serializeError(error);
    throw new AppError(code === 'unexpected' ? 'recordingFailed' : code, `outputPath=${outputPath}: ${message}`);
  }

  async function stopRecording(): Promise<void> {
    const path = outputPathRef.current;
    if (!path) return;
    outputPathRef.current = null;
    setStatus('idle');
    const durationMs = await audioRecorder.stopRecording().catch((error) => abandonRecording(path, error));
    await onRecorded({ type: 'audio', path, durationSec: Math.max(1, Math.round(durationMs / 1000)) });
  }

  async function startRecording(): Promise<void> {
    if (!(await requestPermission('microphone'))) return;
    const outputPath = `${createTemporaryPath(fileStorage)}.m4a`;
    await audioRecorder
      .startRecording(outputPath, (progress) => progressListenerRef.current?.(progress))
      .catch((error) => abandonRecording(outputPath, error));
    outputPathRef.current = outputPath;
    setStatus('recording');
    // The user may have left while the recorder was starting.
    if (!navigation.isFocused()) await stopRecording();
  }

  async function togglePause(): Promise<void> {
    await (status === 'paused' ? audioRecorder.resumeRecording() : audioRecorder.pauseRecording());
    if (outputPathRef.current) setStatus(status === 'paused' ? 'recording' : 'paused');
  }

  const interruptRecording = () => stopRecording().catch(showError);
  useBackgroundEffect(interruptRecording);
  useLeaveEffect(interruptRecording);

  return { status, progressListenerRef, startRecording, togglePause, stopRecording };
}
