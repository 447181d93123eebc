import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { EmptyListView } from '@/components/EmptyListView';
import { Icon, type IconName } from '@/components/Icon';
import { LinkButton } from '@/components/LinkButton';
import { ProgressView } from '@/components/ProgressView';
import { LAYOUT } from '@/config/layout';
import { serializeError } from '@/domain/errors';
import type { FieldDefinitions } from '@/domain/import/columns';
import { decodeSample, ENCODINGS } from '@/domain/import/source';
import { isTableQuestion, type Table, type TableChoices, type TableQuestion } from '@/domain/import/table';
import { translateError } from '@/lang/translateError';
import { joinDefined } from '@/utils/joinDefined';
import { FileCard } from './FileCard';
import { type ImportField, MappingSheet } from './MappingSheet';
import { QuestionView } from './QuestionView';
import type { ImportSession } from './useImportSession';

interface ImportStepsProps<Field extends ImportField, Result> {
  session: ImportSession<TableChoices<Field>, TableQuestion<Field> | Result>;
  definitions: FieldDefinitions<Field>;
  start: { icon: IconName; title: string; message: string };
  /** Renders the steps that follow the column mapping. `header` shows the file and its columns. */
  children(result: Result, header: ReactNode): ReactNode;
}

/** The steps that every import shares: file, progress, errors, encoding, worksheet and columns. */
export function ImportSteps<Field extends ImportField, Result extends { step: string; table: Table<Field> }>({
  session,
  definitions,
  start,
  children,
}: ImportStepsProps<Field, Result>) {
  const { t } = useTranslation();
  const [isMappingOpen, setIsMappingOpen] = useState(false);
  const { file, choices, preview, error, progress, pickFile, updateChoices } = session;

  if (progress) {
    return (
      <ProgressView
        icon="tray-arrow-down"
        title={t(`imports.progress.${progress.phase}`)}
        message={t('imports.progress.hint')}
        percent={Math.floor(progress.fraction * 100)}
        onCancel={session.cancelTask}
      />
    );
  }
  if (error) {
    const canRetry = file && serializeError(error).code === 'unexpected';
    return (
      <EmptyListView
        icon="file-alert-outline"
        tone="error"
        title={t('imports.failed')}
        message={translateError(t, error)}
        action={{ label: t('imports.chooseAnotherFile'), onPress: pickFile }}
        secondaryAction={canRetry ? { label: t('common.retry'), onPress: () => updateChoices({}) } : undefined}
      />
    );
  }
  if (!file || !preview) {
    const action = { icon: 'folder-open-outline', label: t('imports.chooseFile'), onPress: pickFile } as const;
    return <EmptyListView {...start} action={action} />;
  }

  const { source } = file;
  if (!('table' in preview)) {
    const header = <FileCard file={file} onChange={pickFile} />;
    return source.format === 'csv' ? (
      <QuestionView
        header={header}
        title={t('imports.encoding.title')}
        message={t('imports.encoding.message')}
        answers={ENCODINGS.map((encoding) => ({
          title: decodeSample(source.bytes, encoding),
          subtitle: t(`imports.encoding.names.${encoding}`),
          onPress: () => updateChoices({ encoding }),
        }))}
      />
    ) : (
      <QuestionView
        header={header}
        title={t('imports.worksheet.title')}
        message={t('imports.worksheet.message')}
        answers={source.worksheets.map(({ name, rows }) => ({
          title: name,
          subtitle: t('imports.rowCount', { count: rows.length }),
          onPress: () => updateChoices({ worksheetName: name }),
        }))}
      />
    );
  }

  const { table } = preview;
  const subtitle = joinDefined([choices.worksheetName, t('imports.rowCount', { count: table.rows.length })]);
  const fileCard = <FileCard file={file} subtitle={subtitle} onChange={pickFile} />;
  const getFieldName = (field: ImportField) => t(`imports.fields.${field}`);
  const openMapping = () => setIsMappingOpen(!session.isBusy);
  const columnCounts = { matchedCount: Object.keys(table.mapping).length, columnCount: table.columns.length };
  return (
    <>
      {isTableQuestion<Field>(preview) ? (
        <>
          <View style={LAYOUT.pageMargin}>{fileCard}</View>
          <EmptyListView
            icon="table-column"
            title={t('imports.columns.questionTitle')}
            message={t('imports.columns.questionMessage', {
              fields: preview.unmappedFields.map(getFieldName).join(', '),
            })}
            action={{ label: t('imports.columns.questionAction'), onPress: openMapping }}
          />
        </>
      ) : (
        children(
          preview,
          <View style={LAYOUT.stack}>
            {fileCard}
            <Card style={LAYOUT.row}>
              <Icon name="table-column" color="secondaryText" />
              <AppText variant="label" style={LAYOUT.fill}>
                {t('imports.columns.summary', columnCounts)}
              </AppText>
              <LinkButton label={t('imports.review')} onPress={openMapping} />
            </Card>
          </View>
        )
      )}
      {isMappingOpen && (
        <MappingSheet
          table={table}
          definitions={definitions}
          choices={choices}
          onChange={updateChoices}
          onDismiss={() => setIsMappingOpen(false)}
        />
      )}
    </>
  );
}
