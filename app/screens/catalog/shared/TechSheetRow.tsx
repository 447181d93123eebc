import { useTranslation } from 'react-i18next';
import { CardRow } from '@/components/CardRow';
import { Icon, type IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import type { TechSheet } from '@/domain/product';
import { useFormatter } from '@/hooks/useFormatter';

interface TechSheetRowProps {
  techSheet: TechSheet;
  trailingIcon: IconName;
  onPress(): void;
}

export function TechSheetRow({ techSheet, trailingIcon, onPress }: TechSheetRowProps) {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatter();
  return (
    <CardRow
      title={t('techSheet.title')}
      subtitle={t('techSheet.summary', { size: formatFileSize(techSheet.sizeBytes) })}
      leading={<IconTile icon="file-pdf-box" />}
      trailing={<Icon name={trailingIcon} color="secondaryText" />}
      onPress={onPress}
    />
  );
}
