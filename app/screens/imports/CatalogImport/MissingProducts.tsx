import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionFooter } from '@/components/ActionFooter';
import { AppText } from '@/components/AppText';
import { CardRow } from '@/components/CardRow';
import { NoticeBanner } from '@/components/NoticeBanner';
import { CardList } from '@/components/PagedList';
import { SPACING } from '@/config/theme';
import { useFeedback } from '@/context/FeedbackContext';
import { listProductRows, type PriceListPlan } from '@/domain/import/priceList';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useFormatter } from '@/hooks/useFormatter';
import { useImportOperations } from '@/store/importOperations';
import { useSettings } from '@/store/settingsApi';

/** After `plan` has been imported, offers to archive the products that its file does not have. */
export function MissingProducts({ supplierId, plan }: { supplierId: string; plan: PriceListPlan }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const { requestConfirmation, showMessage } = useFeedback();
  const { currency } = useSettings();
  const { formatMoney } = useFormatter();
  const { archiveMissingProducts } = useImportOperations();
  const importedCount = useMemo(() => listProductRows(plan).length, [plan]);
  const products = useMemo(() => plan.missingProducts.map((product) => ({ id: product.codeKey, ...product })), [plan]);
  const count = products.length;
  const [archiveProducts, isArchiving] = useAsyncAction(async () => {
    // This button replaces Import, so the second tap of a double tap can press it.
    const isConfirmed = await requestConfirmation({
      title: t('imports.catalog.archiveTitle', { count }),
      message: t('imports.catalog.missingMessage'),
      confirmLabel: t('imports.catalog.confirmArchive'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await archiveMissingProducts({ supplierId, products });
    showMessage(t('imports.catalog.archived', { count }));
    closeScreen();
  });

  return (
    <>
      <CardList
        items={products}
        renderItem={(product) => (
          <CardRow
            title={product.name}
            subtitle={product.code}
            trailing={<AppText weight="bold">{formatMoney(product.unitPriceCents, currency)}</AppText>}
          />
        )}
        header={
          <View>
            <NoticeBanner
              tone="success"
              icon="check-circle-outline"
              message={t('imports.catalog.done', { count: importedCount })}
            />
            <View style={styles.question}>
              <AppText role="heading" variant="title">
                {t('imports.catalog.missingTitle', { count })}
              </AppText>
              <AppText color="secondaryText">{t('imports.catalog.missingMessage')}</AppText>
            </View>
          </View>
        }
      />
      <ActionFooter
        primary={{ label: t('imports.catalog.archive', { count }), isBusy: isArchiving, onPress: archiveProducts }}
        secondary={{ label: t('imports.catalog.keep'), onPress: () => navigation.goBack() }}
      />
    </>
  );
}

const styles = StyleSheet.create({ question: { paddingHorizontal: 4, paddingVertical: SPACING.page, gap: 4 } });
