import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { LinkButton } from '@/components/LinkButton';
import { OptionSheet } from '@/components/OptionSheet';
import { RoundButton } from '@/components/RoundButton';
import { LAYOUT } from '@/config/layout';
import type { AnalysisSort } from '@/domain/analysis';

const SORTS: AnalysisSort[] = ['date', 'distance'];
const SORT_ICONS = { date: 'calendar-outline', distance: 'near-me' } as const;

interface ResultHeadingProps {
  count: number;
  sort: AnalysisSort;
  onChangeSort(sort: AnalysisSort): void;
  onPlanRound(): void;
}

export function ResultHeading({ count, sort, onChangeSort, onPlanRound }: ResultHeadingProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <View style={[LAYOUT.row, styles.heading]}>
      <AppText role="heading" variant="heading">
        {t('analyses.resultCount', { count })}
      </AppText>
      <RoundButton
        icon="sort"
        label={`${t('analyses.sort.title')}: ${t(`analyses.sort.${sort}`)}`}
        onPress={() => setIsSheetOpen(true)}
      />
      <View style={styles.action}>
        <LinkButton label={t('analyses.planRound')} onPress={onPlanRound} />
      </View>
      {isSheetOpen && (
        <OptionSheet
          title={t('analyses.sort.title')}
          options={SORTS.map((option) => ({
            icon: SORT_ICONS[option],
            label: t(`analyses.sort.${option}`),
            isSelected: option === sort,
            onPress: () => onChangeSort(option),
          }))}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexWrap: 'wrap', paddingHorizontal: 4 },
  action: { marginLeft: 'auto' },
});
