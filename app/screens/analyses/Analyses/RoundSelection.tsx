import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionRow } from '@/components/ActionFooter';
import { CardList } from '@/components/PagedList';
import { PlanRoundSheet } from '@/components/PlanRoundSheet';
import { SectionHeading } from '@/components/SectionHeading';
import { LAYOUT } from '@/config/layout';
import { SPACING, useColors } from '@/config/theme';
import type { AnalysisResult } from '@/domain/analysis';
import { useBackHandler } from '@/hooks/useBackHandler';
import { type ResultContext, ResultRow } from './ResultRow';

// About a working day of visits.
const PRESELECTED_COUNT = 8;

interface RoundSelectionProps {
  results: AnalysisResult[];
  context: ResultContext;
  /** Must keep its identity between renders. */
  onClose(): void;
}

/** Chooses the results that become the stops of a new round. It closes when the tab loses focus. */
export function RoundSelection({ results, context, onClose }: RoundSelectionProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const [selectedIds, setSelectedIds] = useState(() => results.slice(0, PRESELECTED_COUNT).map(({ id }) => id));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  useBackHandler(onClose);
  useFocusEffect(useCallback(() => onClose, [onClose]));

  function toggleCustomer(customerId: string) {
    setSelectedIds(
      selectedIds.includes(customerId) ? selectedIds.filter((id) => id !== customerId) : [...selectedIds, customerId]
    );
  }

  return (
    <>
      <View style={LAYOUT.controls}>
        <SectionHeading
          title={t('analyses.chooseStops')}
          action={
            selectedIds.length > 0
              ? { label: t('analyses.clearSelection'), onPress: () => setSelectedIds([]) }
              : undefined
          }
        />
      </View>
      <CardList
        items={results}
        renderItem={(result) => (
          <ResultRow
            result={result}
            context={context}
            isSelected={selectedIds.includes(result.id)}
            onPress={() => toggleCustomer(result.id)}
          />
        )}
      />
      <View style={[styles.footer, { borderTopColor: colors.divider }]}>
        <ActionRow
          secondary={{ label: t('common.cancel'), onPress: onClose }}
          primary={{
            label: t('analyses.continueWith', { count: selectedIds.length }),
            isDisabled: selectedIds.length === 0,
            onPress: () => setIsSheetOpen(true),
          }}
        />
      </View>
      {isSheetOpen && <PlanRoundSheet customerIds={selectedIds} onDismiss={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: SPACING.page, paddingVertical: SPACING.card, borderTopWidth: StyleSheet.hairlineWidth },
});
