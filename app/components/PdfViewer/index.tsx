import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyListView } from '@/components/EmptyListView';
import { useAdapters } from '@/context/AdaptersContext';
import { resolveMediaPath } from '@/services/mediaFiles';

export function PdfViewer({ mediaPath }: { mediaPath: string }) {
  const { t } = useTranslation();
  const { PdfDocumentView, fileStorage } = useAdapters();
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) {
    return (
      <EmptyListView
        icon="file-alert-outline"
        tone="error"
        title={t('common.pdfUnreadable.title')}
        message={t('common.pdfUnreadable.message')}
        action={{ label: t('common.retry'), variant: 'secondary', onPress: () => setHasFailed(false) }}
      />
    );
  }
  return (
    <PdfDocumentView
      uri={fileStorage.getUri(resolveMediaPath(fileStorage, mediaPath))}
      onError={() => setHasFailed(true)}
    />
  );
}
