import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { LAYOUT } from '@/config/layout';
import { useFormatter } from '@/hooks/useFormatter';

interface AmountRowProps {
  label: string;
  cents: number;
  currency: string;
  isTotal?: boolean;
}

export function AmountRow({ label, cents, currency, isTotal }: AmountRowProps) {
  const { formatMoney } = useFormatter();
  const amount = formatMoney(cents, currency);
  return (
    <View accessible role="group" aria-label={`${label} ${amount}`} style={LAYOUT.amountRow}>
      <AppText variant={isTotal ? 'amount' : 'label'} color={isTotal ? 'text' : 'secondaryText'} style={LAYOUT.shrink}>
        {label}
      </AppText>
      <AppText
        variant={isTotal ? 'largeAmount' : 'label'}
        weight={isTotal ? 'bold' : 'medium'}
        style={LAYOUT.pushedRight}
      >
        {amount}
      </AppText>
    </View>
  );
}
