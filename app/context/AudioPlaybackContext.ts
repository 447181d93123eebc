import { createContext, useContext } from 'react';

export interface Playback {
  mediaPath: string;
  isPaused: boolean;
  positionMs: number;
}

export interface AudioPlayback {
  /** Null while nothing is playing or paused. */
  playback: Playback | null;
  /** Pauses or resumes `mediaPath` if it is the current file, and otherwise plays it in place of that file. */
  togglePlayback(mediaPath: string): Promise<void>;
  seekPlayback(positionMs: number): Promise<void>;
  stopPlayback(): Promise<void>;
}

export const AudioPlaybackContext = createContext<AudioPlayback | null>(null);

export function useAudioPlayback(): AudioPlayback {
  const audioPlayback = useContext(AudioPlaybackContext);
  if (!audioPlayback) throw new Error('useAudioPlayback was called outside AudioPlaybackProvider');
  return audioPlayback;
}
