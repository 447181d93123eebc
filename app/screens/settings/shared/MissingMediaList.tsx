import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { NoticeBanner } from '@/components/NoticeBanner';
import { GroupRow, RowGroup } from '@/components/RowGroup';
import { LAYOUT } from '@/config/layout';
import type { MissingFile, MissingMedia } from '@/domain/backup';

const FILE_KINDS_BY_COLUMN = {
  logo_path: 'logo',
  tech_sheet_path: 'techSheet',
  signature_path: 'signature',
  pdf_path: 'orderPdf',
  thumbnail_path: 'thumbnail',
} as const;

function getFileKind({ table, column }: MissingFile) {
  if (column in FILE_KINDS_BY_COLUMN) return FILE_KINDS_BY_COLUMN[column as keyof typeof FILE_KINDS_BY_COLUMN];
  return table === 'product_images' ? 'productImage' : 'attachment';
}

export function MissingMediaList({ missingMedia: { count, files } }: { missingMedia: MissingMedia }) {
  const { t } = useTranslation();
  if (count === 0) return null;
  return (
    <>
      <NoticeBanner icon="file-alert-outline" message={t('backup.missing.message', { count })} />
      <RowGroup>
        {files.map((file, index) => (
          <GroupRow
            key={index}
            label={file.ownerName ?? t('backup.missing.unnamed')}
            value={t(`backup.missing.${getFileKind(file)}`)}
          />
        ))}
      </RowGroup>
      {count > files.length && (
        <AppText variant="footnote" color="secondaryText" style={LAYOUT.centeredText}>
          {t('backup.missing.more', { count: count - files.length })}
        </AppText>
      )}
    </>
  );
}
