import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/Screen';
import { TitleBar } from '@/components/TitleBar';
import { useFeedback } from '@/context/FeedbackContext';
import { CUSTOMER_FIELDS, type CustomerField } from '@/domain/import/customerFields';
import type { CustomerRow } from '@/domain/import/customerList';
import type { ImportSource } from '@/domain/import/source';
import type { TableChoices } from '@/domain/import/table';
import type { Task } from '@/domain/import/task';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import type { CustomerListPreview } from '@/services/import/customerImport';
import { useImportOperations } from '@/store/importOperations';
import { ImportSteps } from '../shared/ImportSteps';
import { useImportSession } from '../shared/useImportSession';
import { CustomerRows } from './CustomerRows';

export function CustomerImportScreen() {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { showMessage } = useFeedback();
  const { previewCustomerImport, importCustomers } = useImportOperations();
  const session = useImportSession<TableChoices<CustomerField>, CustomerListPreview>(
    useCallback(
      (source: ImportSource, choices: TableChoices<CustomerField>, task: Task) =>
        previewCustomerImport({ source, choices }, task),
      [previewCustomerImport]
    )
  );

  function submitRows(rows: CustomerRow[]): void {
    session.runWrite(async (task) => {
      await importCustomers(rows, task);
      showMessage(t('imports.customers.done', { count: rows.length }));
      closeScreen();
    });
  }

  return (
    <Screen>
      <TitleBar variant="close" title={t('imports.customers.title')} />
      <ImportSteps<CustomerField, Extract<CustomerListPreview, { step: 'ready' }>>
        session={session}
        definitions={CUSTOMER_FIELDS}
        start={{
          icon: 'account-multiple-plus-outline',
          title: t('imports.customers.startTitle'),
          message: t('imports.customers.startMessage'),
        }}
      >
        {({ plan }, header) => (
          <CustomerRows header={header} plan={plan} isBusy={session.isBusy} onSubmit={submitRows} />
        )}
      </ImportSteps>
    </Screen>
  );
}
