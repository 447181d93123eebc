import { useTranslation } from 'react-i18next';
import { useAdapters } from '@/context/AdaptersContext';
import { useFeedback } from '@/context/FeedbackContext';
import { buildEmailUrl, buildPhoneUrl } from '@/domain/contactUrls';
import { type Customer, formatCustomerAddress } from '@/domain/customer';
import { useDirections } from '@/hooks/useDirections';

/** Each action is undefined when the customer lacks the data for it. */
export function useContactActions(customer: Customer) {
  const { t } = useTranslation();
  const { urlOpener } = useAdapters();
  const { showMessage } = useFeedback();
  const openDirections = useDirections();
  const phoneUrl = customer.phone && buildPhoneUrl(customer.phone);
  const emailUrl = customer.email && buildEmailUrl(customer.email);
  const hasDestination = customer.pin !== null || formatCustomerAddress(customer) !== '';

  function createUrlAction(url: string | null, failureMessage: string) {
    return url ? () => urlOpener.openUrl(url).catch(() => showMessage(failureMessage)) : undefined;
  }

  return {
    startNavigation: hasDestination ? () => openDirections(customer) : undefined,
    startCall: createUrlAction(phoneUrl, t('customers.noPhoneApp')),
    composeEmail: createUrlAction(emailUrl, t('customers.noEmailApp')),
  };
}
