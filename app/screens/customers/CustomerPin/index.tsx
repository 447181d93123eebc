import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryScreen } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { TitleBar } from '@/components/TitleBar';
import { type Customer, type CustomerPin, formatCustomerAddress } from '@/domain/customer';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import type { ScreenProps } from '@/navigation/types';
import { useGetCustomerQuery, useSaveCustomerPinMutation } from '@/store/customerApi';
import { PinEditor } from '../shared/PinEditor';

function StoredPinEditor({ customer, shouldLocate }: { customer: Customer; shouldLocate?: boolean }) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const [saveCustomerPin] = useSaveCustomerPinMutation();
  // Saving gives the customer a pin, which must not restart the editor while the screen closes.
  const [shouldFindTown] = useState(shouldLocate || !customer.pin);
  const [isEdited, setIsEdited] = useState(false);
  const liftDiscardGuard = useDiscardGuard(isEdited);

  async function savePin(pin: CustomerPin) {
    await saveCustomerPin({ customerId: customer.id, pin }).unwrap();
    liftDiscardGuard();
    closeScreen();
  }

  return (
    <Screen>
      <TitleBar variant="close" title={customer.businessName} subtitle={formatCustomerAddress(customer)} />
      <PinEditor
        city={shouldFindTown ? customer.city : null}
        initialPin={customer.pin}
        submitLabel={t('pinEditor.save')}
        onEdit={() => setIsEdited(true)}
        onSubmit={savePin}
      />
    </Screen>
  );
}

export function CustomerPinScreen({ route }: ScreenProps<'CustomerPin'>) {
  const { t } = useTranslation();
  const { customerId, shouldLocate } = route.params;
  return (
    <QueryScreen title={t('pinEditor.title')} query={useGetCustomerQuery(customerId)}>
      {(customer) => <StoredPinEditor customer={customer} shouldLocate={shouldLocate} />}
    </QueryScreen>
  );
}
