import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { CardRow } from '@/components/CardRow';
import { ImageThumbnail } from '@/components/ImageThumbnail';
import { hasOutdatedPrice, type OrderLine } from '@/domain/order';
import { useFormatter } from '@/hooks/useFormatter';
import { useLineDescription } from './useLineDescription';

interface OrderLineRowProps {
  line: OrderLine;
  currency: string;
  /** An editable line also says how it differs from the catalog. */
  onEdit?(): void;
}

export function OrderLineRow({ line, currency, onEdit }: OrderLineRowProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const describeLine = useLineDescription(currency);

  function getCatalogWarning(): string | null {
    if (line.catalogPriceCents === null) return t('orders.productRemoved');
    return hasOutdatedPrice(line)
      ? t('orders.catalogPrice', { price: formatMoney(line.catalogPriceCents, currency) })
      : null;
  }

  const warning = onEdit && getCatalogWarning();
  return (
    <CardRow
      title={line.name}
      leading={<ImageThumbnail mediaPath={line.thumbnailPath} size={44} />}
      trailing={<AppText variant="amount">{formatMoney(line.lineTotalCents, currency)}</AppText>}
      onPress={onEdit}
    >
      {/* A subtitle would be truncated, and this text holds amounts. */}
      <AppText variant="caption" color="secondaryText">
        {describeLine(line)}
      </AppText>
      {warning ? (
        <AppText variant="caption" weight="medium" color="warning">
          {warning}
        </AppText>
      ) : null}
    </CardRow>
  );
}
