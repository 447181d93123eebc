import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RepeatOrderRows } from '@/components/RepeatOrderRows';
import { GroupRow, RowGroup } from '@/components/RowGroup';
import { SectionHeading } from '@/components/SectionHeading';
import { LAYOUT } from '@/config/layout';
import { SPACING } from '@/config/theme';

/** The rows above a customer's orders. */
export function OrderShortcuts({ customerId, hasOrders }: { customerId: string; hasOrders: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={[LAYOUT.stack, styles.shortcuts]}>
      <RepeatOrderRows customerId={customerId} />
      <RowGroup>
        <GroupRow
          icon="sale-outline"
          label={t('customers.tradeTerms')}
          onPress={() => navigation.navigate('TradeTerms', { customerId })}
        />
      </RowGroup>
      {hasOrders && <SectionHeading title={t('customers.orderHistory')} />}
    </View>
  );
}

const styles = StyleSheet.create({ shortcuts: { paddingBottom: SPACING.gap } });
