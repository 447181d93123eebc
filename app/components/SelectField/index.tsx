import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { FieldFrame, type FieldFrameProps } from '@/components/FieldFrame';
import { Icon, type IconName } from '@/components/Icon';
import { RoundButton } from '@/components/RoundButton';
import { Touchable } from '@/components/Touchable';
import { LAYOUT } from '@/config/layout';

export interface SelectFieldProps extends FieldFrameProps {
  icon: IconName;
  value: string | null;
  /** Shown without a `value`. Defaults to "Not set". */
  placeholder?: string;
  onPress(): void;
  onClear?(): void;
}

/** A field whose value is chosen in a picker or a sheet. */
export function SelectField({ icon, value, placeholder, onPress, onClear, ...frameProps }: SelectFieldProps) {
  const { t } = useTranslation();
  const displayText = value ?? placeholder ?? t('common.notSet');
  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={`${frameProps.label}: ${displayText}`}
        onPress={onPress}
        style={[LAYOUT.row, styles.button]}
      >
        <Icon name={icon} color="secondaryText" />
        <AppText color={value ? 'text' : 'secondaryText'} numberOfLines={2} style={LAYOUT.shrink}>
          {displayText}
        </AppText>
      </Touchable>
      {value !== null && onClear && (
        <RoundButton
          icon="close-circle"
          label={t('common.clearField', { label: frameProps.label })}
          size={30}
          iconSize={18}
          color="secondaryText"
          onPress={onClear}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignSelf: 'stretch', paddingLeft: 10, paddingRight: 4, paddingVertical: 4 },
});
