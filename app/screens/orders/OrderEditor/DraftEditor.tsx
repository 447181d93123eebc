import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ActionButton';
import { ActionFooter } from '@/components/ActionFooter';
import { OrderStatusBadge } from '@/components/OrderStatusBadge';
import { CardList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { SectionHeading } from '@/components/SectionHeading';
import { TitleBar } from '@/components/TitleBar';
import { SPACING } from '@/config/theme';
import { useFeedback } from '@/context/FeedbackContext';
import { extractOrderHeader, type OrderLine, type OrderWithLines } from '@/domain/order';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { LineSheet } from '../shared/LineSheet';
import { OrderLineRow } from '../shared/OrderLineRow';
import { OrderMenu } from '../shared/OrderMenu';
import { DraftFooter } from './DraftFooter';
import { OutdatedPriceNotice } from './OutdatedPriceNotice';
import { PartyRows } from './PartyRows';
import { isCompleteHeader, type PartialHeader, useDraftHeader } from './useDraftHeader';

interface DraftEditorProps {
  initialHeader: PartialHeader;
  /** Null until the draft is stored. */
  order: OrderWithLines | null;
}

export function DraftEditor({ initialHeader, order }: DraftEditorProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const { showMessage } = useFeedback();
  const { header, hasFailedWrite, changeHeader, saveHeader, liftDiscardGuard } = useDraftHeader(
    initialHeader,
    order !== null
  );
  const [editedLineId, setEditedLineId] = useState<string | null>(null);
  const lines = order?.lines ?? [];
  const editedLine = lines.find(({ id }) => id === editedLineId);
  const currency = order?.currency;
  const renderLine = useCallback(
    (line: OrderLine) =>
      currency && <OrderLineRow line={line} currency={currency} onEdit={() => setEditedLineId(line.id)} />,
    [currency]
  );

  function openPicker(pickerHeader = header) {
    if (isCompleteHeader(pickerHeader)) navigation.navigate('ProductPicker', { header: pickerHeader });
    else showMessage(t('errors.orderPartiesMissing'));
  }

  const [saveAndClose] = useAsyncAction(async () => {
    await saveHeader();
    liftDiscardGuard();
    closeScreen();
  });
  const [openSignature] = useAsyncAction(async () => {
    if (lines.length === 0) return showMessage(t('errors.orderHasNoLines'));
    await saveHeader();
    navigation.navigate('OrderSignature', { orderId: header.id });
  });

  return (
    <Screen>
      <TitleBar
        title={order ? t('orders.orderNumber', { number: order.number }) : t('orders.new')}
        subtitle={t(order && !hasFailedWrite ? 'orders.draftSaved' : 'orders.draftNotSaved')}
      >
        <OrderStatusBadge status="draft" />
        {order && <OrderMenu order={order} />}
      </TitleBar>
      <CardList
        items={lines}
        renderItem={renderLine}
        header={
          <View style={styles.header}>
            <PartyRows
              header={header}
              isSupplierLocked={lines.length > 0}
              onChange={changeHeader}
              onComplete={openPicker}
            />
            {order && <OutdatedPriceNotice order={order} />}
            <SectionHeading
              title={t('orders.products')}
              action={lines.length > 0 ? { label: t('orders.addProducts'), onPress: openPicker } : undefined}
            />
            {lines.length === 0 && (
              <ActionButton variant="secondary" icon="plus" label={t('orders.addProducts')} onPress={openPicker} />
            )}
          </View>
        }
        footer={<DraftFooter header={header} order={order} onChange={changeHeader} />}
      />
      <ActionFooter
        secondary={{ label: t('common.save'), onPress: saveAndClose }}
        primary={{ icon: 'draw-pen', label: t('orders.sign'), onPress: openSignature }}
      />
      {order && editedLine && (
        <LineSheet
          header={extractOrderHeader(order)}
          currency={order.currency}
          product={editedLine}
          usualDiscount={order.usualDiscount}
          startsWithFreeGoods={editedLine.isFreeGoods}
          onDismiss={() => setEditedLineId(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.card, paddingBottom: SPACING.gap },
});
