import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { LAYOUT } from '@/config/layout';
import { RADII, SIZES, useColors } from '@/config/theme';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useSettings, useUpdateSettingsMutation } from '@/store/settingsApi';

export function ViewModeButton() {
  const { t } = useTranslation();
  const colors = useColors();
  const isGrid = useSettings().catalogViewMode === 'grid';
  const [updateSettings] = useUpdateSettingsMutation();
  const [toggleViewMode] = useAsyncAction(() => updateSettings({ catalogViewMode: isGrid ? 'list' : 'grid' }).unwrap());
  return (
    <Touchable
      aria-label={t(isGrid ? 'catalog.showList' : 'catalog.showGrid')}
      onPress={toggleViewMode}
      style={[LAYOUT.centered, styles.button, { backgroundColor: colors.card }]}
    >
      <Icon name={isGrid ? 'format-list-bulleted' : 'view-grid-outline'} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { width: SIZES.search, height: SIZES.search, borderRadius: RADII.button } });
