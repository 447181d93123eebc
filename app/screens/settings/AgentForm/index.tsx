import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/FormScreen';
import { FormTextField } from '@/components/FormTextField';
import { agentSchema } from '@/domain/settings';
import { useSettings, useUpdateSettingsMutation } from '@/store/settingsApi';

export function AgentFormScreen() {
  const { t } = useTranslation();
  const { agentName, agentDetails } = useSettings();
  const [updateSettings] = useUpdateSettingsMutation();
  return (
    <FormScreen
      title={t('settings.agent.title')}
      subtitle={t('settings.agent.caption')}
      schema={agentSchema}
      defaultValues={{ agentName, agentDetails }}
      onSubmit={(values) => updateSettings(values).unwrap()}
    >
      {({ control }) => (
        <>
          <FormTextField control={control} name="agentName" kind="name" label={t('settings.agent.name')} />
          <FormTextField
            control={control}
            name="agentDetails"
            kind="multiline"
            label={t('settings.agent.details')}
            hint={t('settings.agent.detailsHint')}
          />
        </>
      )}
    </FormScreen>
  );
}
