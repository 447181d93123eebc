import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DateField } from '@/components/DateField';
import { TextField } from '@/components/TextField';
import { LAYOUT } from '@/config/layout';
import type { OrderHeader } from '@/domain/order';
import type { PartialHeader } from './useDraftHeader';

export function HeaderFields({
  header,
  onChange,
}: {
  header: PartialHeader;
  onChange(changes: Partial<OrderHeader>): void;
}) {
  const { t } = useTranslation();
  return (
    <>
      <View style={LAYOUT.fieldRow}>
        <DateField
          label={t('orders.orderDate')}
          value={header.orderDate}
          style={LAYOUT.fill}
          onChange={(orderDate) => onChange({ orderDate })}
        />
        <DateField
          label={t('orders.deliveryDate')}
          value={header.deliveryDate}
          style={LAYOUT.fill}
          onChange={(deliveryDate) => onChange({ deliveryDate })}
          onClear={() => onChange({ deliveryDate: null })}
        />
      </View>
      <TextField
        kind="multiline"
        label={t('fields.notes')}
        value={header.notes ?? ''}
        onChangeText={(notes) => onChange({ notes })}
      />
    </>
  );
}
