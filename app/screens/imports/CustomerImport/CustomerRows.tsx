import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NoticeBanner } from '@/components/NoticeBanner';
import { type CustomerPin, formatCustomerAddress } from '@/domain/customer';
import { type CustomerListPlan, type CustomerRow, listCustomerRows } from '@/domain/import/customerList';
import { joinDefined } from '@/utils/joinDefined';
import { PreviewList, type RowFilter } from '../shared/PreviewList';
import { PreviewRow, SkippedPreviewRow } from '../shared/PreviewRow';

const DUPLICATE_FILTER: RowFilter<CustomerListPlan[number]> = {
  name: 'duplicates',
  isMatch: (row) => row.status === 'duplicate',
};

function classifyPin(pin: CustomerPin | null) {
  if (!pin) return 'noPin';
  return pin.isApproximate ? 'approximatePin' : 'exactPin';
}

function CustomerPreviewRow({ row }: { row: CustomerRow }) {
  const { t } = useTranslation();
  const { customer, duplicateOf, invalidEmail } = row;
  const duplicateNote = duplicateOf?.rowNumber
    ? t('imports.customers.rowDuplicate', { rowNumber: duplicateOf.rowNumber })
    : duplicateOf && t('imports.customers.storedDuplicate', { name: duplicateOf.businessName });
  const emailNote = invalidEmail && t('imports.customers.invalidEmail', { value: invalidEmail });
  return (
    <PreviewRow
      rowNumber={row.rowNumber}
      status={row.status}
      title={customer.businessName}
      detail={joinDefined([formatCustomerAddress(customer), t(`imports.customers.${classifyPin(customer.pin)}`)], '\n')}
      note={joinDefined([duplicateNote, emailNote], '\n')}
    />
  );
}

interface CustomerRowsProps {
  header: ReactNode;
  plan: CustomerListPlan;
  isBusy: boolean;
  onSubmit(rows: CustomerRow[]): void;
}

export function CustomerRows({ header, plan, isBusy, onSubmit }: CustomerRowsProps) {
  const { t } = useTranslation();
  const [includesDuplicates, setIncludesDuplicates] = useState(false);
  const importedRows = useMemo(() => listCustomerRows(plan, includesDuplicates), [plan, includesDuplicates]);
  const duplicateCount = useMemo(() => plan.filter(DUPLICATE_FILTER.isMatch).length, [plan]);
  const duplicateNotice = includesDuplicates ? (
    <NoticeBanner
      tone="info"
      message={t('imports.customers.duplicatesIncluded')}
      action={{ label: t('common.undo'), onPress: () => setIncludesDuplicates(false) }}
    />
  ) : (
    <NoticeBanner
      message={t('imports.customers.duplicatesExcluded', { count: duplicateCount })}
      action={{ label: t('imports.customers.includeDuplicates'), onPress: () => setIncludesDuplicates(true) }}
    />
  );
  return (
    <PreviewList
      header={header}
      notices={duplicateCount > 0 && duplicateNotice}
      rows={plan}
      statuses={['new', 'duplicate', 'skipped']}
      filter={DUPLICATE_FILTER}
      submit={{
        label: t('imports.customers.submit', { count: importedRows.length }),
        rowCount: importedRows.length,
        isBusy,
        onPress: () => onSubmit(importedRows),
      }}
      renderRow={(row) =>
        row.status === 'skipped' ? <SkippedPreviewRow row={row} /> : <CustomerPreviewRow row={row} />
      }
    />
  );
}
