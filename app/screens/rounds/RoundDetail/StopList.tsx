import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import DraggableFlatList, { type DragEndParams } from 'react-native-draggable-flatlist';
import { LAYOUT } from '@/config/layout';
import { SIZES, SPACING } from '@/config/theme';
import { useFeedback } from '@/context/FeedbackContext';
import type { RoundStop, RoundWithStops, StopStatus } from '@/domain/round';
import { moveStop } from '@/domain/stopSchedule';
import { useToday } from '@/hooks/useToday';
import { RouteOverview } from './RouteOverview';
import { StopMenu } from './StopMenu';
import { StopRow } from './StopRow';
import { VisitSheet } from './VisitSheet';
import { useStopMutations } from './useStopMutations';

// The list's pan gesture cancels scrolling when it activates first, so at rest its threshold is above the touch slop.
const ACTIVATION_DISTANCES = { resting: 20, dragging: 5 };

/** Limits the pan gesture to the column of handles. The list keeps the offset of any other pan for the next drag. */
const DRAG_AREA = { right: 0, width: SPACING.page + SIZES.touchTarget };

export function StopList({ round: { id: roundId, stops } }: { round: RoundWithStops }) {
  const { t } = useTranslation();
  const today = useToday();
  const { showMessage } = useFeedback();
  const { saveStops, saveStatus } = useStopMutations(roundId);
  const [isDragging, setIsDragging] = useState(false);
  const [menuStopId, setMenuStopId] = useState<string | null>(null);
  const [visit, setVisit] = useState<{ stopId: string; onUndo(): void } | null>(null);
  const nextStop = stops.find((stop) => stop.status === 'planned');
  const menuStop = stops.find((stop) => stop.id === menuStopId);
  const visitedStop = stops.find((stop) => stop.id === visit?.stopId);

  async function changeStatus(stop: RoundStop, status: StopStatus) {
    if (!(await saveStatus(stop.id, status))) return;
    const undoChange = () => saveStatus(stop.id, stop.status);
    if (status === 'visited') setVisit({ stopId: stop.id, onUndo: undoChange });
    if (status === 'skipped') {
      const message = t('rounds.stop.skippedMessage', { name: stop.customer.businessName });
      showMessage(message, { label: t('common.undo'), onPress: undoChange });
    }
  }

  function finishDrag({ from, to }: DragEndParams<RoundStop>) {
    setIsDragging(false);
    if (from !== to) void saveStops(moveStop(stops, from, to));
  }

  return (
    <>
      <DraggableFlatList
        testID="stop-list"
        data={stops}
        keyExtractor={(stop) => stop.id}
        activationDistance={isDragging ? ACTIVATION_DISTANCES.dragging : ACTIVATION_DISTANCES.resting}
        dragHitSlop={DRAG_AREA}
        windowSize={5}
        containerStyle={LAYOUT.fill}
        style={LAYOUT.fill}
        contentContainerStyle={styles.content}
        ListHeaderComponent={<RouteOverview roundId={roundId} stops={stops} onSave={saveStops} />}
        onDragBegin={() => setIsDragging(true)}
        onDragEnd={finishDrag}
        renderItem={({ item: stop, drag, isActive }) => (
          <StopRow
            stop={stop}
            number={stops.indexOf(stop) + 1}
            today={today}
            isNext={stop === nextStop}
            isDragging={isActive}
            onDragStart={drag}
            onOpenMenu={() => setMenuStopId(stop.id)}
            onChangeStatus={(status) => changeStatus(stop, status)}
          />
        )}
      />
      {menuStop && (
        <StopMenu
          stop={menuStop}
          stops={stops}
          onChangeStatus={(status) => changeStatus(menuStop, status)}
          onSave={saveStops}
          onDismiss={() => setMenuStopId(null)}
        />
      )}
      {visit && visitedStop && (
        <VisitSheet customer={visitedStop.customer} onUndo={visit.onUndo} onDismiss={() => setVisit(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: SPACING.page } });
