import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { LinkButton } from '@/components/LinkButton';
import { MenuChip } from '@/components/MenuChip';
import { LAYOUT } from '@/config/layout';
import type { AnalysisSort } from '@/domain/analysis';

const SORTS: AnalysisSort[] = ['date', 'distance'];

interface ResultHeadingProps {
  count: number;
  sort: AnalysisSort;
  onChangeSort(sort: AnalysisSort): void;
  onPlanRound(): void;
}

export function ResultHeading({ count, sort, onChangeSort, onPlanRound }: ResultHeadingProps) {
  const { t } = useTranslation();
  return (
    <View style={[LAYOUT.row, styles.heading]}>
      <AppText role="heading" variant="heading">
        {t('analyses.resultCount', { count })}
      </AppText>
      <MenuChip
        title={t(`analyses.sort.${sort}`)}
        sheetTitle={t('analyses.sort.title')}
        options={SORTS.map((option) => ({
          label: t(`analyses.sort.${option}`),
          isSelected: option === sort,
          onPress: () => onChangeSort(option),
        }))}
      />
      <View style={styles.action}>
        <LinkButton label={t('analyses.planRound')} onPress={onPlanRound} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexWrap: 'wrap', paddingHorizontal: 4 },
  action: { marginLeft: 'auto' },
});
