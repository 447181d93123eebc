import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { CardRow } from '@/components/CardRow';
import { CountTileRow } from '@/components/CountTileRow';
import { FilterChip, FilterChipRow } from '@/components/FilterChipRow';
import { CardList } from '@/components/PagedList';
import { StatusBadge } from '@/components/StatusBadge';
import { LAYOUT } from '@/config/layout';
import { SPACING } from '@/config/theme';
import { getBaseName } from '@/domain/mediaFileNames';
import type { MatchedFile, SkippedFile } from '@/domain/mediaImport';

const FILTERS = ['all', 'matched', 'skipped'] as const;

const ACTION_TONES = { addImage: 'success', addSheet: 'info', replaceSheet: 'warning' } as const;

function FileRow({ file }: { file: MatchedFile | SkippedFile }) {
  const { t } = useTranslation();
  const fileName = getBaseName(file.relativePath);
  if ('action' in file) {
    const badge = <StatusBadge label={t(`mediaImport.actions.${file.action}`)} tone={ACTION_TONES[file.action]} />;
    return <CardRow title={fileName} subtitle={file.productName} trailing={badge} />;
  }
  const isDuplicate = file.reason === 'duplicate';
  return (
    <CardRow
      title={fileName}
      trailing={<StatusBadge label={t('mediaImport.skippedFile')} tone={isDuplicate ? 'neutral' : 'error'} />}
    >
      <AppText variant="caption" color={isDuplicate ? 'secondaryText' : 'error'}>
        {t(`mediaImport.skipReasons.${file.reason}`)}
      </AppText>
    </CardRow>
  );
}

interface FileReportProps {
  matchedFiles: MatchedFile[];
  skippedFiles: SkippedFile[];
  /** Shown above the counts. */
  children: ReactNode;
}

/** The counts and the files of a plan or of its result. Files that need attention come first. */
export function FileReport({ matchedFiles, skippedFiles, children }: FileReportProps) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const items = useMemo(() => {
    const duplicates = skippedFiles.filter(({ reason }) => reason === 'duplicate');
    const rejectedFiles = skippedFiles.filter(({ reason }) => reason !== 'duplicate');
    const filesByFilter = {
      all: [...rejectedFiles, ...matchedFiles, ...duplicates],
      matched: matchedFiles,
      skipped: [...rejectedFiles, ...duplicates],
    };
    return filesByFilter[filter].map((file) => ({ id: file.path, file }));
  }, [filter, matchedFiles, skippedFiles]);
  const imageCount = matchedFiles.filter(({ action }) => action === 'addImage').length;
  const hasRejectedFiles = skippedFiles.some(({ reason }) => reason !== 'duplicate');

  const header = (
    <View style={styles.header}>
      <View style={LAYOUT.stack}>
        {children}
        <CountTileRow
          tiles={[
            { label: t('productImages.title'), count: imageCount, tone: 'success' },
            { label: t('mediaImport.sheets'), count: matchedFiles.length - imageCount, tone: 'info' },
            {
              label: t('mediaImport.filters.skipped'),
              count: skippedFiles.length,
              tone: hasRejectedFiles ? 'error' : 'neutral',
            },
          ]}
        />
      </View>
      {matchedFiles.length > 0 && skippedFiles.length > 0 && (
        <FilterChipRow>
          {FILTERS.map((name) => (
            <FilterChip
              key={name}
              label={t(`mediaImport.filters.${name}`)}
              isSelected={name === filter}
              onPress={() => setFilter(name)}
            />
          ))}
        </FilterChipRow>
      )}
    </View>
  );
  return <CardList items={items} header={header} renderItem={({ file }) => <FileRow file={file} />} />;
}

const styles = StyleSheet.create({
  header: { gap: SPACING.card, paddingBottom: SPACING.card },
});
