import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CardRow } from '@/components/CardRow';
import { IconTile } from '@/components/IconTile';
import { OptionSheet } from '@/components/OptionSheet';
import { useAdapters } from '@/context/AdaptersContext';
import type { TechSheet } from '@/domain/product';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useStageTechSheetMutation } from '@/store/productApi';
import { TechSheetRow } from '../shared/TechSheetRow';
import { useTechSheetSharing } from '../shared/useTechSheetSharing';

interface TechSheetFieldProps {
  techSheet: TechSheet | null;
  getProductName(): string;
  runWithDraft(openPicker: () => Promise<void>): Promise<void>;
  onChange(techSheet: TechSheet | null): void;
}

export function TechSheetField({ techSheet, getProductName, runWithDraft, onChange }: TechSheetFieldProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { documentPicker } = useAdapters();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [stageTechSheet] = useStageTechSheetMutation();
  const shareSheet = useTechSheetSharing();
  const [pickSheet] = useAsyncAction(() =>
    runWithDraft(async () => {
      const [pickedDocument] = await documentPicker.pickDocuments();
      if (pickedDocument) onChange(await stageTechSheet(pickedDocument.path).unwrap());
    })
  );

  if (!techSheet) {
    return (
      <CardRow
        title={t('techSheet.attach')}
        subtitle={t('techSheet.hint')}
        leading={<IconTile icon="file-plus-outline" />}
        onPress={pickSheet}
      />
    );
  }
  return (
    <>
      <TechSheetRow techSheet={techSheet} trailingIcon="dots-horizontal" onPress={() => setIsMenuOpen(true)} />
      {isMenuOpen && (
        <OptionSheet
          title={t('techSheet.title')}
          options={[
            {
              icon: 'eye-outline',
              label: t('techSheet.open'),
              onPress: () =>
                navigation.navigate('TechSheet', { mediaPath: techSheet.path, productName: getProductName() }),
            },
            {
              icon: 'share-variant-outline',
              label: t('common.share'),
              onPress: () => shareSheet(techSheet.path, getProductName()),
            },
            { icon: 'file-replace-outline', label: t('techSheet.replace'), onPress: pickSheet },
            {
              icon: 'trash-can-outline',
              label: t('common.remove'),
              isDestructive: true,
              onPress: () => onChange(null),
            },
          ]}
          onDismiss={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
