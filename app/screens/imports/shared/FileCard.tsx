import { useTranslation } from 'react-i18next';
import { CardRow } from '@/components/CardRow';
import { IconTile } from '@/components/IconTile';
import { LinkButton } from '@/components/LinkButton';
import type { ImportFile } from '@/services/import/importFile';

interface FileCardProps {
  file: ImportFile;
  subtitle?: string;
  onChange(): void;
}

export function FileCard({ file, subtitle, onChange }: FileCardProps) {
  const { t } = useTranslation();
  const icon = file.source.format === 'csv' ? 'file-delimited-outline' : 'file-excel-outline';
  return (
    <CardRow
      title={file.name}
      subtitle={subtitle}
      leading={<IconTile icon={icon} tone="success" />}
      controls={<LinkButton label={t('imports.change')} onPress={onChange} />}
    />
  );
}
