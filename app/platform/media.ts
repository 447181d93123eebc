import type { ComponentType } from 'react';

export interface MediaRequest {
  source: 'camera' | 'library';
  type: 'image' | 'video' | 'mixed';
  allowsMultiple?: boolean;
}

export interface PickedMedia {
  /** A temporary file that the caller moves or deletes. */
  path: string;
  type: 'image' | 'video';
  durationSec: number | null;
}

export interface MediaPicker {
  /** Resolves with an empty array when the user cancels. */
  pickMedia(request: MediaRequest): Promise<PickedMedia[]>;
}

export interface ResizeOptions {
  maxSidePixels: number;
  format: 'jpg' | 'png';
}

export interface ImageResizer {
  /** Scales down only, drops metadata, and returns the path of a temporary file. */
  resizeImage(sourcePath: string, options: ResizeOptions): Promise<string>;
}

export interface RecordingProgress {
  /** Excludes pauses. */
  durationMs: number;
  /** The input level, from 0 (silence) to 1. */
  level: number;
}

/** Makes one recording at a time. The caller obtains the microphone permission first. */
export interface AudioRecorder {
  /** The parent directory of `outputPath` must exist. */
  startRecording(outputPath: string, onProgress: (progress: RecordingProgress) => void): Promise<void>;
  pauseRecording(): Promise<void>;
  resumeRecording(): Promise<void>;
  /** Completes the file and resolves with its duration in milliseconds. */
  stopRecording(): Promise<number>;
}

export interface PlaybackListeners {
  onProgress(positionMs: number): void;
  onEnd(): void;
}

/** Plays one file at a time. */
export interface AudioPlayer {
  startPlayback(path: string, listeners: PlaybackListeners): Promise<void>;
  pausePlayback(): Promise<void>;
  resumePlayback(): Promise<void>;
  seekPlayback(positionMs: number): Promise<void>;
  /** No listener is called afterwards. */
  stopPlayback(): Promise<void>;
}

/** Fills its parent and starts playing, with the system's controls. */
export interface VideoViewProps {
  uri: string;
  onError(): void;
}

export interface MediaAdapters {
  audioRecorder: AudioRecorder;
  audioPlayer: AudioPlayer;
  VideoView: ComponentType<VideoViewProps>;
  mediaPicker: MediaPicker;
  imageResizer: ImageResizer;
}
