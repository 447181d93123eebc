import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { RoundButton } from '@/components/RoundButton';
import { Touchable } from '@/components/Touchable';
import { LAYOUT } from '@/config/layout';
import { RADII, SIZES, SPACING, useColors } from '@/config/theme';
import type { CalendarDate } from '@/domain/calendarDate';
import type { RoundStop, StopStatus } from '@/domain/round';
import { parseTimeOfDay } from '@/domain/timeOfDay';
import { useDirections } from '@/hooks/useDirections';
import { useFormatter } from '@/hooks/useFormatter';
import { STOP_TONES } from '../shared/stopPins';
import { NextStopActions } from './NextStopActions';
import { StopDetails } from './StopDetails';

interface StopRowProps {
  stop: RoundStop;
  /** The 1-based position in the list, which is also the number of the pin. */
  number: number;
  today: CalendarDate;
  isNext: boolean;
  isDragging: boolean;
  onDragStart(): void;
  onOpenMenu(): void;
  onChangeStatus(status: StopStatus): void;
}

export function StopRow({
  stop,
  number,
  today,
  isNext,
  isDragging,
  onDragStart,
  onOpenMenu,
  onChangeStatus,
}: StopRowProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useNavigation();
  const { formatTime } = useFormatter();
  const openDirections = useDirections();
  const { customer, status } = stop;
  const name = customer.businessName;
  const isLocated = customer.pin !== null;
  const backgroundColor = isNext ? colors.primaryTint : colors.card;
  const numberTone = status === 'planned' && !isLocated ? 'neutral' : STOP_TONES[status];
  const navigateToCustomer = () => openDirections(customer);
  const openPinEditor = () => navigation.navigate('CustomerPin', { customerId: customer.id });

  return (
    <View style={styles.cell}>
      <View style={[styles.card, { backgroundColor, borderColor: isDragging ? colors.primary : backgroundColor }]}>
        <View style={styles.row}>
          <Touchable testID="stop" onPress={isLocated ? navigateToCustomer : openPinEditor} style={styles.content}>
            <View style={[LAYOUT.centered, styles.number, { backgroundColor: colors[numberTone] }]}>
              <AppText variant="footnote" weight="bold" color="background" allowFontScaling={false}>
                {number}
              </AppText>
            </View>
            <View style={styles.texts}>
              <AppText testID="stop-title" weight="medium" numberOfLines={3}>
                <AppText weight="bold">{formatTime(parseTimeOfDay(stop.plannedTime))}</AppText>
                {`\u2002${name}`}
              </AppText>
              <StopDetails stop={stop} today={today} isNext={isNext} />
            </View>
          </Touchable>
          {status === 'planned' && !isNext && (
            <RoundButton
              icon="near-me"
              label={t('rounds.stop.navigateTo', { name })}
              color="primary"
              background="primaryTint"
              isDisabled={!isLocated}
              onPress={navigateToCustomer}
            />
          )}
          <Touchable
            aria-label={t('rounds.stop.options', { name })}
            hitSlop={{ left: 4, right: 6 }}
            onPress={onOpenMenu}
            style={[LAYOUT.centered, styles.menuButton]}
          >
            <Icon name="dots-vertical" color="secondaryText" />
          </Touchable>
          {/* Hidden from screen readers and keyboards, which use "Move up" and "Move down" in the menu. */}
          <Pressable
            testID="drag-handle"
            aria-hidden
            tabIndex={-1}
            hitSlop={{ right: 8 }}
            onPressIn={onDragStart}
            style={[LAYOUT.centered, styles.dragHandle]}
          >
            <Icon name="drag-horizontal-variant" size={22} color="secondaryText" />
          </Pressable>
        </View>
        {isNext && (
          <NextStopActions
            name={name}
            canNavigate={isLocated}
            onNavigate={navigateToCustomer}
            onChangeStatus={onChangeStatus}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { paddingBottom: SPACING.gap },
  card: { borderRadius: RADII.card, borderWidth: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  content: { flex: 1, padding: SPACING.card, paddingRight: 4, flexDirection: 'row', alignItems: 'center', gap: 10 },
  number: { width: 28, height: 28, borderRadius: RADII.pill },
  texts: { flex: 1, gap: 1 },
  menuButton: { width: 34, height: SIZES.touchTarget, paddingLeft: 6 },
  dragHandle: { width: 40, alignSelf: 'stretch' },
});
