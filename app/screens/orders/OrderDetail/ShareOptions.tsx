import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { LAYOUT } from '@/config/layout';
import { SPACING, useColors } from '@/config/theme';
import { useSupplier } from '@/store/supplierApi';
import { CheckboxRow } from '../shared/CheckboxRow';

interface ShareOptionsProps {
  supplierId: string;
  includesCsv: boolean;
  onChangeCsv(includesCsv: boolean): void;
}

export function ShareOptions({ supplierId, includesCsv, onChangeCsv }: ShareOptionsProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const email = useSupplier(supplierId).data?.email;
  return (
    <View style={[LAYOUT.stack, styles.options, { borderTopColor: colors.divider }]}>
      {email ? (
        <View style={[LAYOUT.row, styles.recipient]}>
          <Icon name="email-outline" size={18} color="secondaryText" />
          <AppText variant="label" color="secondaryText">
            {t('orders.recipient')}
          </AppText>
          {/* The share sheet of iOS takes no recipient, so the address can be copied from here. */}
          <AppText selectable variant="label" weight="medium" style={LAYOUT.shrink}>
            {email}
          </AppText>
        </View>
      ) : null}
      <CheckboxRow label={t('orders.attachCsv')} isChecked={includesCsv} onChange={onChangeCsv} />
    </View>
  );
}

const styles = StyleSheet.create({
  options: { paddingHorizontal: SPACING.page, paddingVertical: SPACING.card, borderTopWidth: StyleSheet.hairlineWidth },
  recipient: { paddingHorizontal: 4 },
});
