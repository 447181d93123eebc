import Video from 'react-native-video';
import { LAYOUT } from '@/config/layout';
import type { VideoViewProps } from '@/platform/media';

export function VideoView({ uri, onError }: VideoViewProps) {
  return (
    <Video
      source={{ uri }}
      controls
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      onError={() => onError()}
      style={LAYOUT.fill}
    />
  );
}
