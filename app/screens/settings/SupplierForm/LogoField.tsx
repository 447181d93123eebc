import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { CardRow } from '@/components/CardRow';
import { IconTile } from '@/components/IconTile';
import { RoundButton } from '@/components/RoundButton';
import { FIXED_COLORS, RADII } from '@/config/theme';
import { useAdapters } from '@/context/AdaptersContext';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useMediaPicker } from '@/hooks/useMediaPicker';

const LOGO_SIZE = 64;

export function LogoField({
  filePath,
  onChange,
}: {
  filePath: string | null;
  onChange(filePath: string | null): void;
}) {
  const { t } = useTranslation();
  const { fileStorage } = useAdapters();
  const pickMedia = useMediaPicker();
  const [pickLogo] = useAsyncAction(async () => {
    const [image] = await pickMedia({ source: 'library', type: 'image' });
    if (image) onChange(image.path);
  });
  return (
    <CardRow
      title={t(filePath ? 'suppliers.changeLogo' : 'suppliers.addLogo')}
      subtitle={t('suppliers.logoHint')}
      leading={
        filePath ? (
          <Image source={{ uri: fileStorage.getUri(filePath) }} resizeMode="contain" style={styles.logo} />
        ) : (
          <IconTile icon="image-plus-outline" size={LOGO_SIZE} />
        )
      }
      controls={
        filePath && (
          <RoundButton
            icon="trash-can-outline"
            label={t('suppliers.removeLogo')}
            color="error"
            background="background"
            onPress={() => onChange(null)}
          />
        )
      }
      onPress={pickLogo}
    />
  );
}

const styles = StyleSheet.create({
  logo: { width: LOGO_SIZE, height: LOGO_SIZE, borderRadius: RADII.button, backgroundColor: FIXED_COLORS.paper },
});
