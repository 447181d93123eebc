import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/Screen';
import { TitleBar } from '@/components/TitleBar';
import type { ScreenProps } from '@/navigation/types';
import { useSupplier } from '@/store/supplierApi';
import { IntroStep, PreviewStep, ProgressStep, ResultStep } from './steps';
import { useMediaImport } from './useMediaImport';

export function MediaImportScreen({ route }: ScreenProps<'MediaImport'>) {
  const { t } = useTranslation();
  const { supplierId } = route.params;
  const supplier = useSupplier(supplierId).data;
  const { task, plan, result, isChoosing, chooseFiles, importFiles, cancelTask } = useMediaImport(supplierId);

  function renderStep() {
    if (task) return <ProgressStep task={task} onCancel={cancelTask} />;
    if (result) return <ResultStep result={result} />;
    if (plan) {
      return (
        <PreviewStep
          plan={plan}
          isChoosing={isChoosing}
          onChooseFiles={chooseFiles}
          onImport={() => importFiles(plan)}
        />
      );
    }
    return <IntroStep isChoosing={isChoosing} onChooseFiles={chooseFiles} />;
  }

  return (
    <Screen>
      <TitleBar variant="close" title={t('catalog.importMedia')} subtitle={supplier?.name} />
      {renderStep()}
    </Screen>
  );
}
