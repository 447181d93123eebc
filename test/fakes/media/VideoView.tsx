import { View } from 'react-native';
import type { VideoViewProps } from '@/platform/media';

/** Fail it with `fireEvent(screen.getByTestId('video-view'), 'error')`. */
export function VideoView({ uri }: VideoViewProps) {
  return <View testID="video-view" aria-label={uri} />;
}
