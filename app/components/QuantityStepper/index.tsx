import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { RoundButton } from '@/components/RoundButton';
import { RADII, useColors } from '@/config/theme';
import { useFormatter } from '@/hooks/useFormatter';

const MAX_FULL_SIZE_LENGTH = 5;

interface QuantityStepperProps {
  /** At zero only the plus button shows. */
  quantity: number;
  productName: string;
  onStep(direction: 1 | -1): void;
}

export function QuantityStepper({ quantity, productName, onStep }: QuantityStepperProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const colors = useColors();
  const quantityText = formatNumber(quantity);
  const buttonProps = { size: 38, color: 'primary', background: 'transparent' } as const;
  return (
    <View style={[styles.stepper, { backgroundColor: colors.background }]}>
      {quantity > 0 && (
        <>
          <RoundButton
            {...buttonProps}
            icon="minus"
            label={t('orders.decrease', { productName })}
            onPress={() => onStep(-1)}
          />
          <AppText
            variant={quantityText.length > MAX_FULL_SIZE_LENGTH ? 'caption' : 'body'}
            weight="bold"
            aria-live="polite"
            style={styles.quantity}
          >
            {quantityText}
          </AppText>
        </>
      )}
      <RoundButton
        {...buttonProps}
        icon="plus"
        label={t('orders.increase', { productName })}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { borderRadius: RADII.pill, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  quantity: { minWidth: 28, marginHorizontal: -4, textAlign: 'center' },
});
