import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '@/components/QueryView';
import { RoundButton } from '@/components/RoundButton';
import { Screen } from '@/components/Screen';
import { SupplierSheet } from '@/components/SupplierSheet';
import { TitleBar } from '@/components/TitleBar';
import { useFeedback } from '@/context/FeedbackContext';
import { listProductRows, type PriceListPlan, type PriceListPreview } from '@/domain/import/priceList';
import { PRODUCT_FIELDS, type ProductField } from '@/domain/import/productFields';
import type { PriceListChoices } from '@/domain/import/productRow';
import type { ImportSource } from '@/domain/import/source';
import type { Table, TableQuestion } from '@/domain/import/table';
import type { Task } from '@/domain/import/task';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import type { ScreenProps } from '@/navigation/types';
import { useImportOperations } from '@/store/importOperations';
import { useSupplier } from '@/store/supplierApi';
import { ImportSteps } from '../shared/ImportSteps';
import { useImportSession } from '../shared/useImportSession';
import { DecimalQuestion } from './DecimalQuestion';
import { MissingProducts } from './MissingProducts';
import { PriceListRows } from './PriceListRows';

export function CatalogImportScreen({ route, navigation }: ScreenProps<'CatalogImport'>) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { showMessage } = useFeedback();
  const { previewCatalogImport, importCatalog } = useImportOperations();
  const { supplierId } = route.params;
  const supplierQuery = useSupplier(supplierId);
  const [isChoosingSupplier, setIsChoosingSupplier] = useState(false);
  const [importedPlan, setImportedPlan] = useState<PriceListPlan>();
  const session = useImportSession<PriceListChoices, PriceListPreview>(
    useCallback(
      (source: ImportSource, choices: PriceListChoices, task: Task) =>
        previewCatalogImport({ supplierId, source, choices }, task),
      [previewCatalogImport, supplierId]
    )
  );

  function submitPlan(table: Table<ProductField>, plan: PriceListPlan): void {
    session.runWrite(async (task) => {
      await importCatalog({ supplierId, table, plan }, task);
      if (plan.missingProducts.length > 0 && navigation.isFocused()) return setImportedPlan(plan);
      showMessage(t('imports.catalog.done', { count: listProductRows(plan).length }));
      closeScreen();
    });
  }

  const renderSteps = () => (
    <ImportSteps<ProductField, Exclude<PriceListPreview, TableQuestion<ProductField>>>
      session={session}
      definitions={PRODUCT_FIELDS}
      start={{
        icon: 'file-table-outline',
        title: t('imports.catalog.startTitle'),
        message: t('imports.catalog.startMessage'),
      }}
    >
      {(preview, header) =>
        preview.step === 'decimalSeparator' ? (
          <DecimalQuestion
            header={header}
            row={preview.ambiguousRow}
            onAnswer={(decimalSeparator) => session.updateChoices({ decimalSeparator })}
          />
        ) : (
          <PriceListRows
            header={header}
            plan={preview.plan}
            session={session}
            onSubmit={() => submitPlan(preview.table, preview.plan)}
          />
        )
      }
    </ImportSteps>
  );

  return (
    <Screen>
      <TitleBar variant="close" title={t('imports.catalog.title')} subtitle={supplierQuery.data?.name}>
        {!importedPlan && !session.progress && (
          <RoundButton
            icon="swap-horizontal"
            label={t('imports.catalog.supplier')}
            onPress={() => setIsChoosingSupplier(true)}
          />
        )}
      </TitleBar>
      {importedPlan ? (
        <MissingProducts supplierId={supplierId} plan={importedPlan} />
      ) : (
        <QueryView query={supplierQuery}>{renderSteps}</QueryView>
      )}
      {isChoosingSupplier && (
        <SupplierSheet
          selectedSupplierId={supplierId}
          onSelect={({ id }) => navigation.setParams({ supplierId: id })}
          onDismiss={() => setIsChoosingSupplier(false)}
        />
      )}
    </Screen>
  );
}
