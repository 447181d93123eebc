import type { CSSProperties } from 'react';
import type { VideoViewProps } from '@/platform/media';

const VIDEO_STYLE: CSSProperties = { position: 'absolute', width: '100%', height: '100%' };

export function VideoView({ uri, onError }: VideoViewProps) {
  return <video src={uri} controls autoPlay onError={() => onError()} style={VIDEO_STYLE} />;
}
