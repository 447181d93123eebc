import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { CardRow } from '@/components/CardRow';
import { EmptyListView } from '@/components/EmptyListView';
import { Icon } from '@/components/Icon';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { SupplierLogo } from '@/components/SupplierLogo';
import { TitleBar } from '@/components/TitleBar';
import { LAYOUT } from '@/config/layout';
import type { ScreenProps } from '@/navigation/types';
import { useGetCustomerQuery } from '@/store/customerApi';
import { useListTradeTermsQuery } from '@/store/tradeTermsApi';
import { useTermsSummary } from '../shared/useTermsSummary';

/** One customer's terms with each supplier. */
export function TradeTermsScreen({ navigation, route }: ScreenProps<'TradeTerms'>) {
  const { t } = useTranslation();
  const { customerId } = route.params;
  const { data: customer } = useGetCustomerQuery(customerId);
  const termsQuery = useListTradeTermsQuery(customerId);
  const summarizeTerms = useTermsSummary('\n');
  return (
    <Screen>
      <TitleBar title={t('tradeTerms.title')} subtitle={customer?.businessName} />
      <QueryView query={termsQuery}>
        {(suppliers) =>
          suppliers.length === 0 ? (
            <EmptyListView
              icon="factory"
              title={t('suppliers.empty.title')}
              message={t('tradeTerms.intro')}
              action={{
                icon: 'plus',
                label: t('suppliers.empty.action'),
                onPress: () => navigation.navigate('SupplierForm', {}),
              }}
            />
          ) : (
            <ScrollBody>
              <AppText variant="label" color="secondaryText">
                {t('tradeTerms.intro')}
              </AppText>
              <View style={LAYOUT.stack}>
                {suppliers.map(({ id: supplierId, name, logoPath, ...terms }) => (
                  <CardRow
                    key={supplierId}
                    title={name}
                    leading={<SupplierLogo name={name} logoPath={logoPath} />}
                    trailing={<Icon name="chevron-right" color="secondaryText" />}
                    onPress={() =>
                      navigation.navigate('TradeTermsForm', { parties: { customerId, supplierId }, terms })
                    }
                  >
                    <AppText variant="caption" color="secondaryText">
                      {summarizeTerms(terms) || t('tradeTerms.none')}
                    </AppText>
                  </CardRow>
                ))}
              </View>
            </ScrollBody>
          )
        }
      </QueryView>
    </Screen>
  );
}
