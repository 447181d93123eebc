import { useTranslation } from 'react-i18next';
import { ActionFooter } from '@/components/ActionFooter';
import { PdfViewer } from '@/components/PdfViewer';
import { Screen } from '@/components/Screen';
import { TitleBar } from '@/components/TitleBar';
import type { ScreenProps } from '@/navigation/types';
import { useTechSheetSharing } from '../shared/useTechSheetSharing';

export function TechSheetScreen({ route }: ScreenProps<'TechSheet'>) {
  const { t } = useTranslation();
  const { mediaPath, productName } = route.params;
  const shareSheet = useTechSheetSharing();
  return (
    <Screen isWide>
      <TitleBar title={t('techSheet.title')} subtitle={productName} />
      <PdfViewer mediaPath={mediaPath} />
      <ActionFooter
        primary={{
          icon: 'share-variant-outline',
          label: t('common.share'),
          onPress: () => shareSheet(mediaPath, productName),
        }}
      />
    </Screen>
  );
}
