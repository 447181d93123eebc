import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/ActionButton';
import { BottomSheetModal } from '@/components/BottomSheetModal';
import { GroupRow, RowGroup } from '@/components/RowGroup';
import { assignColumn, type FieldDefinitions, listFields, listMissingFields } from '@/domain/import/columns';
import { isFilled } from '@/domain/import/sourceRow';
import type { Table, TableChoices } from '@/domain/import/table';
import { useDiscardPrompt } from '@/hooks/useDiscardPrompt';
import type { en } from '@/lang/en';
import { ChoiceSheet } from './ChoiceSheet';

export type ImportField = keyof typeof en.imports.fields;

interface MappingSheetProps<Field extends ImportField> {
  table: Table<Field>;
  definitions: FieldDefinitions<Field>;
  choices: TableChoices<Field>;
  onChange(changes: TableChoices<Field>): void;
  onDismiss(): void;
}

export function MappingSheet<Field extends ImportField>(props: MappingSheetProps<Field>) {
  const { table, definitions, choices, onChange, onDismiss } = props;
  const { t } = useTranslation();
  const [mapping, setMapping] = useState(table.mapping);
  const [editedField, setEditedField] = useState<Field>();
  const [isChoosingHeader, setIsChoosingHeader] = useState(false);
  const confirmAndDismiss = useDiscardPrompt(mapping !== table.mapping, onDismiss);
  const missingFields = listMissingFields(mapping, definitions);
  const getFieldName = (field: ImportField) => t(`imports.fields.${field}`);
  const getColumnName = (index: number) =>
    table.columns[index].header || t('imports.columns.unnamed', { number: index + 1 });

  function describeColumn(field: Field): string {
    const columnIndex = mapping[field];
    if (columnIndex !== undefined) return getColumnName(columnIndex);
    return missingFields.includes(field) ? t('imports.columns.required') : t('imports.columns.notImported');
  }

  /** Any change other than `mapping` gives the table other columns, which are matched anew. */
  function applyChanges(changes: TableChoices<Field>): void {
    onDismiss();
    onChange({ mapping: undefined, ...changes });
  }

  return (
    <>
      <BottomSheetModal
        title={t('imports.columns.title')}
        onDismiss={confirmAndDismiss}
        footer={
          <ActionButton
            label={t('imports.columns.apply')}
            isDisabled={missingFields.length > 0}
            onPress={() => applyChanges({ mapping })}
          />
        }
      >
        <RowGroup>
          {listFields(definitions).map((field) => (
            <GroupRow
              key={field}
              label={getFieldName(field)}
              value={describeColumn(field)}
              color={missingFields.includes(field) ? 'error' : 'text'}
              onPress={() => setEditedField(field)}
            />
          ))}
        </RowGroup>
        <RowGroup>
          <GroupRow
            label={t('imports.columns.headerRow')}
            value={table.header ? String(table.header.rowNumber) : t('imports.columns.noHeader')}
            onPress={() => setIsChoosingHeader(true)}
          />
          {choices.worksheetName !== undefined && (
            <GroupRow
              label={t('imports.worksheet.label')}
              value={choices.worksheetName}
              onPress={() => applyChanges({ worksheetName: undefined, headerRowNumber: undefined })}
            />
          )}
          {choices.encoding !== undefined && (
            <GroupRow
              label={t('imports.encoding.label')}
              value={choices.encoding}
              onPress={() => applyChanges({ encoding: undefined })}
            />
          )}
        </RowGroup>
      </BottomSheetModal>
      {editedField && (
        <ChoiceSheet<number | undefined>
          title={getFieldName(editedField)}
          options={[
            ...table.columns.map((column, index) => ({
              value: index,
              title: getColumnName(index),
              subtitle: column.sampleText,
            })),
            { value: undefined, title: t('imports.columns.notImported') },
          ]}
          selectedValue={mapping[editedField]}
          onSelect={(columnIndex) => setMapping(assignColumn(mapping, editedField, columnIndex))}
          onDismiss={() => setEditedField(undefined)}
        />
      )}
      {isChoosingHeader && (
        <ChoiceSheet<number | null>
          title={t('imports.columns.headerRow')}
          options={[
            { value: null, title: t('imports.columns.noHeader') },
            ...table.leadingRows.map(({ rowNumber, cells }) => ({
              value: rowNumber,
              title: t('imports.rowNumber', { rowNumber }),
              subtitle: cells.filter(isFilled).join(' · '),
            })),
          ]}
          selectedValue={table.header?.rowNumber ?? null}
          onSelect={(headerRowNumber) => applyChanges({ headerRowNumber })}
          onDismiss={() => setIsChoosingHeader(false)}
        />
      )}
    </>
  );
}
