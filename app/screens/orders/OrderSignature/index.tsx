import { CommonActions } from '@react-navigation/native';
import { useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionFooter } from '@/components/ActionFooter';
import { AppText } from '@/components/AppText';
import { QueryScreen } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { TitleBar } from '@/components/TitleBar';
import { FIXED_COLORS, RADII, SPACING, useColors } from '@/config/theme';
import { useAdapters } from '@/context/AdaptersContext';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFormatter } from '@/hooks/useFormatter';
import type { ScreenProps } from '@/navigation/types';
import type { SignaturePadHandle } from '@/platform/documents';
import { useGetOrderQuery, useSignOrderMutation } from '@/store/orderApi';
import { joinDefined } from '@/utils/joinDefined';
import { OrderSummary } from './OrderSummary';

export function OrderSignatureScreen({ navigation, route }: ScreenProps<'OrderSignature'>) {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatDate } = useFormatter();
  const { SignaturePadView } = useAdapters();
  const { orderId } = route.params;
  const orderQuery = useGetOrderQuery(orderId);
  const [signOrder] = useSignOrderMutation();
  const padRef = useRef<SignaturePadHandle>(null);

  // A stroke from the edge must not go back, and a rotation would crop the strokes.
  useLayoutEffect(() => navigation.setOptions({ gestureEnabled: false, orientation: 'portrait' }), [navigation]);

  const [confirmSignature, isSigning] = useAsyncAction(async () => {
    await signOrder({ orderId, signaturePngBase64: (await padRef.current?.readSignature()) ?? null }).unwrap();
    // The signed order replaces both this screen and the editor beneath it.
    navigation.dispatch((state) => {
      const routes = [...state.routes.slice(0, -2), { name: 'OrderDetail', params: { orderId } }];
      return CommonActions.reset({ index: routes.length - 1, routes } as Parameters<typeof CommonActions.reset>[0]);
    });
  });

  return (
    <QueryScreen title={t('orders.sign')} query={orderQuery}>
      {(order) => (
        <Screen>
          <TitleBar
            variant="close"
            title={t('orders.signTitle', { number: order.number })}
            subtitle={joinDefined([order.supplierName, formatDate(order.orderDate)])}
          />
          <View style={styles.body}>
            <OrderSummary order={order} />
            <View style={[styles.pad, { borderColor: colors.divider }]}>
              <SignaturePadView ref={padRef} inkColor={FIXED_COLORS.ink} />
              <View style={styles.baseline}>
                <AppText variant="caption" style={styles.caption}>
                  {t('orders.customerSignature')}
                </AppText>
              </View>
            </View>
          </View>
          <ActionFooter
            secondary={{ label: t('orders.clearSignature'), onPress: () => padRef.current?.clear() }}
            primary={{ icon: 'check', label: t('common.confirm'), isBusy: isSigning, onPress: confirmSignature }}
          />
        </Screen>
      )}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, paddingHorizontal: SPACING.page, paddingBottom: SPACING.card, gap: SPACING.page },
  pad: {
    flex: 1,
    minHeight: 180,
    borderWidth: 1,
    borderRadius: RADII.card,
    overflow: 'hidden',
    backgroundColor: FIXED_COLORS.paper,
  },
  baseline: {
    position: 'absolute',
    left: 24,
    right: 24,
    top: '68%',
    borderTopWidth: 1,
    borderTopColor: FIXED_COLORS.paperRule,
    pointerEvents: 'none',
  },
  caption: { paddingTop: SPACING.gap, textAlign: 'center', color: FIXED_COLORS.paperCaption },
});
