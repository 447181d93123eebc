import { Image, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon } from '@/components/Icon';
import { LAYOUT } from '@/config/layout';
import { RADII, useColors } from '@/config/theme';
import { useMediaUri } from '@/hooks/useMediaUri';

interface ImageThumbnailProps {
  mediaPath: string | null;
  /** Omit to take the size from `style`. */
  size?: number;
  style?: StyleProp<ViewStyle>;
}

export function ImageThumbnail({ mediaPath, size, style }: ImageThumbnailProps) {
  const colors = useColors();
  const uri = useMediaUri(mediaPath);
  return (
    <View
      style={[LAYOUT.centered, styles.frame, { width: size, height: size, backgroundColor: colors.neutralTint }, style]}
    >
      {uri ? (
        <Image testID="thumbnail" source={{ uri }} resizeMode="cover" style={StyleSheet.absoluteFill} />
      ) : (
        <Icon name="package-variant-closed" size={size ? size * 0.45 : 44} color="secondaryText" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { borderRadius: RADII.field, overflow: 'hidden' } });
