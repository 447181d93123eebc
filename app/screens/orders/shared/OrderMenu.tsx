import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { MenuButton } from '@/components/MenuButton';
import { useFeedback } from '@/context/FeedbackContext';
import { canTransition, type Order } from '@/domain/order';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import {
  useCancelOrderMutation,
  useDeleteDraftMutation,
  useDuplicateOrderMutation,
  useMarkOrderSentMutation,
} from '@/store/orderApi';

/** The actions that the order's status allows. */
export function OrderMenu({ order }: { order: Order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const { requestConfirmation } = useFeedback();
  const [duplicateOrder] = useDuplicateOrderMutation();
  const [markOrderSent] = useMarkOrderSentMutation();
  const [cancelOrder] = useCancelOrderMutation();
  const [deleteDraft] = useDeleteDraftMutation();
  const { id, number, status } = order;

  const [openDuplicate] = useAsyncAction(async () => {
    navigation.dispatch(StackActions.replace('OrderEditor', { orderId: await duplicateOrder(id).unwrap() }));
  });
  const [markSent] = useAsyncAction(() => markOrderSent(id).unwrap());
  const [confirmAndCancel] = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('orders.cancel.title', { number }),
      message: t('orders.cancel.message'),
      confirmLabel: t('orders.cancel.action'),
      cancelLabel: t('orders.cancel.keep'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await cancelOrder(id).unwrap();
    if (status === 'draft') closeScreen();
  });
  const [confirmAndDelete] = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('orders.delete.title', { number }),
      message: t('orders.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteDraft(id).unwrap();
    closeScreen();
  });

  return (
    <MenuButton
      title={t('orders.orderNumber', { number })}
      options={[
        canTransition(status, 'sent') && { icon: 'send-check-outline', label: t('orders.markSent'), onPress: markSent },
        { icon: 'content-copy', label: t('orders.duplicate'), onPress: openDuplicate },
        canTransition(status, 'cancelled') && {
          icon: 'cancel',
          label: t('orders.cancel.action'),
          isDestructive: true,
          onPress: confirmAndCancel,
        },
        status === 'draft' && {
          icon: 'trash-can-outline',
          label: t('orders.delete.action'),
          isDestructive: true,
          onPress: confirmAndDelete,
        },
      ]}
    />
  );
}
