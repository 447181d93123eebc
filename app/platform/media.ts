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

export interface MediaAdapters {
  mediaPicker: MediaPicker;
  imageResizer: ImageResizer;
}
