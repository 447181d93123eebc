import { type ReactNode, useState } from 'react';
import { useAdapters } from '@/context/AdaptersContext';
import { AudioPlaybackContext, type Playback } from '@/context/AudioPlaybackContext';
import { AppError, serializeError } from '@/domain/errors';
import { useBackgroundEffect } from '@/hooks/useBackgroundEffect';
import { resolveMediaPath } from '@/services/mediaFiles';

/** Shares the one audio player among all recordings on screen. */
export function AudioPlaybackProvider({ children }: { children: ReactNode }) {
  const { audioPlayer, fileStorage } = useAdapters();
  const [playback, setPlayback] = useState<Playback | null>(null);

  function updatePlayback(changes: Partial<Playback>) {
    setPlayback((current) => current && { ...current, ...changes });
  }

  async function stopPlayback() {
    if (!playback) return;
    setPlayback(null);
    await audioPlayer.stopPlayback();
  }

  async function startPlayback(mediaPath: string) {
    await stopPlayback();
    try {
      await audioPlayer.startPlayback(resolveMediaPath(fileStorage, mediaPath), {
        onProgress: (positionMs) => updatePlayback({ positionMs }),
        onEnd() {
          setPlayback(null);
          audioPlayer.stopPlayback();
        },
      });
    } catch (error) {
      throw new AppError('audioUnplayable', `mediaPath=${mediaPath}: ${serializeError(error).message}`);
    }
    setPlayback({ mediaPath, isPaused: false, positionMs: 0 });
  }

  async function togglePlayback(mediaPath: string) {
    if (playback?.mediaPath !== mediaPath) return startPlayback(mediaPath);
    await (playback.isPaused ? audioPlayer.resumePlayback() : audioPlayer.pausePlayback());
    updatePlayback({ isPaused: !playback.isPaused });
  }

  async function seekPlayback(positionMs: number) {
    await audioPlayer.seekPlayback(positionMs);
    updatePlayback({ positionMs });
  }

  useBackgroundEffect(stopPlayback);

  return (
    <AudioPlaybackContext value={{ playback, togglePlayback, seekPlayback, stopPlayback }}>
      {children}
    </AudioPlaybackContext>
  );
}
