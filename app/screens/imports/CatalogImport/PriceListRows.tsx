import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { hasPriceChange, listProductRows, type PriceListPlan, type ProductRow } from '@/domain/import/priceList';
import type { PriceListChoices } from '@/domain/import/productRow';
import type { SkippedRow } from '@/domain/import/skippedRow';
import { useFormatter } from '@/hooks/useFormatter';
import { useSettings } from '@/store/settingsApi';
import { joinDefined } from '@/utils/joinDefined';
import { PreviewList, type RowFilter } from '../shared/PreviewList';
import { PreviewRow, SkippedPreviewRow } from '../shared/PreviewRow';
import type { ImportSession } from '../shared/useImportSession';
import { PriceListNotices } from './PriceListNotices';

const PRICE_CHANGE_FILTER: RowFilter<ProductRow | SkippedRow> = {
  name: 'priceChanges',
  isMatch: (row) => row.status !== 'skipped' && hasPriceChange(row),
};

function ProductPreviewRow({ row }: { row: ProductRow }) {
  const { t } = useTranslation();
  const { currency } = useSettings();
  const { formatMoney } = useFormatter();
  const { values, storedProduct } = row;
  const previousPrice = storedProduct && hasPriceChange(row) && formatMoney(storedProduct.unitPriceCents, currency);
  return (
    <PreviewRow
      rowNumber={row.rowNumber}
      status={row.status}
      title={values.name ?? storedProduct?.name ?? values.code}
      detail={joinDefined([values.code, previousPrice && t('imports.catalog.previousPrice', { price: previousPrice })])}
      amount={formatMoney(values.unitPriceCents, currency)}
    />
  );
}

interface PriceListRowsProps {
  header: ReactNode;
  plan: PriceListPlan;
  session: ImportSession<PriceListChoices, unknown>;
  onSubmit(): void;
}

export function PriceListRows({ header, plan, session, onSubmit }: PriceListRowsProps) {
  const { t } = useTranslation();
  const rowCount = useMemo(() => listProductRows(plan).length, [plan]);
  return (
    <PreviewList
      header={header}
      notices={<PriceListNotices plan={plan} choices={session.choices} onChange={session.updateChoices} />}
      rows={plan.rows}
      statuses={['new', 'updated', 'skipped']}
      filter={PRICE_CHANGE_FILTER}
      submit={{
        label: t('imports.catalog.submit', { count: rowCount }),
        rowCount,
        isBusy: session.isBusy,
        onPress: onSubmit,
      }}
      renderRow={(row) =>
        row.status === 'skipped' ? <SkippedPreviewRow row={row} /> : <ProductPreviewRow row={row} />
      }
    />
  );
}
