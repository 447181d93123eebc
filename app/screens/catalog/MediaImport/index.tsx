import { useTranslation } from 'react-i18next';
import { EmptyListView } from '@/components/EmptyListView';
import { ProgressView } from '@/components/ProgressView';
import { Screen } from '@/components/Screen';
import { TitleBar } from '@/components/TitleBar';
import { translateError } from '@/lang/translateError';
import type { ScreenProps } from '@/navigation/types';
import { useSupplier } from '@/store/supplierApi';
import { IntroStep, PreviewStep, ResultStep } from './steps';
import { useMediaImport } from './useMediaImport';

export function MediaImportScreen({ route }: ScreenProps<'MediaImport'>) {
  const { t } = useTranslation();
  const { supplierId } = route.params;
  const supplier = useSupplier(supplierId).data;
  const { task, plan, result, isChoosing, chooseFiles, importFiles } = useMediaImport(supplierId);

  function renderStep() {
    if (task.percent !== null) {
      return (
        <ProgressView
          icon="image-multiple-outline"
          title={t(isChoosing ? 'mediaImport.reading' : 'mediaImport.importing')}
          message={t(isChoosing ? 'mediaImport.readingHint' : 'mediaImport.importingHint')}
          percent={task.percent}
          isCancelling={task.isCancelling}
          onCancel={task.cancelTask}
        />
      );
    }
    if (task.error) {
      return (
        <EmptyListView
          icon="file-alert-outline"
          tone="error"
          title={t('mediaImport.failed')}
          message={translateError(t, task.error)}
          action={{ label: t('mediaImport.chooseFiles'), isBusy: isChoosing, onPress: chooseFiles }}
        />
      );
    }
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
