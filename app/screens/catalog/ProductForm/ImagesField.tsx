import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { AppText } from '@/components/AppText';
import { CardRow } from '@/components/CardRow';
import { IconTile } from '@/components/IconTile';
import { OptionSheet } from '@/components/OptionSheet';
import { LAYOUT } from '@/config/layout';
import type { ProductImage } from '@/domain/product';
import type { MediaRequest } from '@/platform/media';
import { ReorderableImages } from './ReorderableImages';

interface ImagesFieldProps {
  images: ProductImage[];
  /** Which of the picked images is being resized. */
  progress: { number: number; total: number } | null;
  onPick(source: MediaRequest['source']): void;
  onChange(images: ProductImage[]): void;
}

export function ImagesField({ images, progress, onPick, onChange }: ImagesFieldProps) {
  const { t } = useTranslation();
  const [isSourceMenuOpen, setIsSourceMenuOpen] = useState(false);
  return (
    <View style={LAYOUT.stack}>
      {images.length > 0 && (
        <View>
          <AppText variant="caption" color="secondaryText">
            {t('productImages.title')}
          </AppText>
          <ReorderableImages images={images} onChange={onChange} />
          {images.length > 1 && (
            <AppText variant="caption" color="secondaryText">
              {t('productImages.reorderHint')}
            </AppText>
          )}
        </View>
      )}
      <CardRow
        title={progress ? t('productImages.adding', progress) : t('productImages.add')}
        subtitle={images.length === 0 ? t('productImages.emptyHint') : null}
        leading={<IconTile icon="camera-plus-outline" />}
        trailing={progress && <ActivityIndicator size={20} aria-hidden />}
        onPress={progress ? undefined : () => setIsSourceMenuOpen(true)}
      />
      {isSourceMenuOpen && (
        <OptionSheet
          title={t('productImages.add')}
          options={[
            { icon: 'camera-outline', label: t('productImages.takePhoto'), onPress: () => onPick('camera') },
            {
              icon: 'image-multiple-outline',
              label: t('productImages.chooseFromLibrary'),
              onPress: () => onPick('library'),
            },
          ]}
          onDismiss={() => setIsSourceMenuOpen(false)}
        />
      )}
    </View>
  );
}
