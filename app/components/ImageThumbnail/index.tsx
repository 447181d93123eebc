import { useCallback, useState } from 'react';
import { Image, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon } from '@/components/Icon';
import { LAYOUT } from '@/config/layout';
import { FIXED_COLORS, RADII, useColors } from '@/config/theme';
import { useMediaUri } from '@/hooks/useMediaUri';

// An image in this range fills the frame. Cropping any other, such as a tall bottle, would cut off the product.
const MIN_CROPPED_ASPECT_RATIO = 0.9;
const MAX_CROPPED_ASPECT_RATIO = 1.4;

interface ImageThumbnailProps {
  mediaPath: string | null;
  /** Omit to take the size from `style`. */
  size?: number;
  style?: StyleProp<ViewStyle>;
}

function FittedImage({ uri }: { uri: string }) {
  const [isCropped, setIsCropped] = useState(true);
  const measureImage = useCallback(() => {
    Image.getSize(uri, (width, height) =>
      setIsCropped(width / height >= MIN_CROPPED_ASPECT_RATIO && width / height <= MAX_CROPPED_ASPECT_RATIO)
    );
  }, [uri]);
  return (
    <Image
      testID="thumbnail"
      source={{ uri }}
      resizeMode={isCropped ? 'cover' : 'contain'}
      onLoad={measureImage}
      style={styles.image}
    />
  );
}

export function ImageThumbnail({ mediaPath, size, style }: ImageThumbnailProps) {
  const colors = useColors();
  const uri = useMediaUri(mediaPath);
  return (
    <View
      style={[LAYOUT.centered, styles.frame, { width: size, height: size, backgroundColor: colors.neutralTint }, style]}
    >
      {uri ? (
        <FittedImage uri={uri} />
      ) : (
        <Icon name="package-variant-closed" size={size ? size * 0.45 : 44} color="secondaryText" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADII.field, overflow: 'hidden' },
  // Product photos are shot on white or cut out for it.
  image: { ...StyleSheet.absoluteFill, backgroundColor: FIXED_COLORS.paper },
});
