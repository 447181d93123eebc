import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { EmptyListView } from '@/components/EmptyListView';
import type { IconName } from '@/components/Icon';
import { PercentBar } from '@/components/PercentBar';
import { LAYOUT } from '@/config/layout';
import { SPACING } from '@/config/theme';
import { useFormatter } from '@/hooks/useFormatter';

interface ProgressViewProps {
  icon: IconName;
  title: string;
  message: string;
  /** An integer from 0 to 100. */
  percent: number;
  isCancelling?: boolean;
  onCancel(): void;
}

/** Cancel is not in a footer, where the second tap of a double tap on the button that starts the task would press it. */
export function ProgressView({ percent, isCancelling, onCancel, ...content }: ProgressViewProps) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  return (
    <EmptyListView
      {...content}
      action={{
        variant: 'secondary',
        label: t(isCancelling ? 'common.cancelling' : 'common.cancel'),
        isBusy: isCancelling,
        onPress: onCancel,
      }}
    >
      <View
        accessible
        role="progressbar"
        aria-label={content.title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={[LAYOUT.stack, styles.progress]}
      >
        <PercentBar percent={percent} />
        <AppText variant="amount" style={LAYOUT.centeredText}>
          {formatPercent(percent)}
        </AppText>
      </View>
    </EmptyListView>
  );
}

const styles = StyleSheet.create({ progress: { width: '100%', maxWidth: 360, marginBottom: SPACING.card } });
