import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '@/context/FeedbackContext';
import type { CustomerDetail } from '@/domain/customer';
import { useDeleteCustomerMutation } from '@/store/customerApi';
import { joinDefined } from '@/utils/joinDefined';

/** Returns the `deletion` of the customer form, or undefined for a new customer. */
export function useCustomerDeletion(customer: CustomerDetail | undefined) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestConfirmation, showMessage } = useFeedback();
  const [deleteCustomer] = useDeleteCustomerMutation();

  async function confirmAndDelete({ id, businessName, orderCount, eventCount, stopCount }: CustomerDetail) {
    if (orderCount > 0) {
      showMessage(t('errors.customerHasOrders'));
      return false;
    }
    const sentences = [
      eventCount > 0 && t('customers.deletion.events', { count: eventCount }),
      stopCount > 0 && t('customers.deletion.stops', { count: stopCount }),
      t('customers.deletion.final'),
    ];
    const isConfirmed = await requestConfirmation({
      title: t('customers.deletion.title', { name: businessName }),
      message: joinDefined(sentences, ' '),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteCustomer(id).unwrap();
    return isConfirmed;
  }

  function leaveCustomerScreens() {
    const isOverDetail = navigation.getState()?.routes.at(-2)?.name === 'CustomerDetail';
    navigation.dispatch(StackActions.pop(isOverDetail ? 2 : 1));
  }

  return (
    customer && {
      label: t('customers.deletion.action'),
      onDelete: () => confirmAndDelete(customer),
      onDeleted: leaveCustomerScreens,
    }
  );
}
