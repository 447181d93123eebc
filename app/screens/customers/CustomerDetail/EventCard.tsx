import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { AttachmentGrid } from '@/components/AttachmentGrid';
import { AudioClip } from '@/components/AudioClip';
import { Card } from '@/components/Card';
import { EventKindIcon } from '@/components/EventKindIcon';
import { ReminderBadge } from '@/components/ReminderBadge';
import { Touchable } from '@/components/Touchable';
import { LAYOUT } from '@/config/layout';
import { SPACING } from '@/config/theme';
import type { EventListItem } from '@/domain/event';
import { useEventKindName } from '@/hooks/useEventKindName';
import { useInstantLabel } from '@/hooks/useInstantLabel';
import { useOpenEvent } from '@/hooks/useOpenEvent';

export function EventCard({ event, now }: { event: EventListItem; now: Date }) {
  const getKindName = useEventKindName();
  const formatInstant = useInstantLabel();
  const openEvent = useOpenEvent();
  return (
    <View style={styles.row}>
      <EventKindIcon kind={event.kind} />
      <Card style={LAYOUT.fill}>
        <Touchable onPress={() => openEvent(event.id)} style={styles.summary}>
          <View style={styles.titleRow}>
            <AppText weight="medium" style={LAYOUT.shrink}>
              {getKindName(event.kind)}
            </AppText>
            <AppText variant="caption" color="secondaryText">
              {formatInstant(event.occurredAt)}
            </AppText>
          </View>
          {event.text ? (
            <AppText variant="label" numberOfLines={6}>
              {event.text}
            </AppText>
          ) : null}
        </Touchable>
        {event.attachments
          .filter(({ type }) => type === 'audio')
          .map((attachment) => (
            <AudioClip key={attachment.id} attachment={attachment} background="background" />
          ))}
        <AttachmentGrid attachments={event.attachments} tileSize={56} />
        {event.reminderAt ? (
          <ReminderBadge reminderAt={event.reminderAt} isScheduled={event.isReminderScheduled} now={now} />
        ) : null}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.card },
  // The touch target extends over the card's padding.
  summary: { margin: -SPACING.card, padding: SPACING.card, gap: 4 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.gap,
  },
});
