import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyListView } from '@/components/EmptyListView';
import { PagedList } from '@/components/PagedList';
import { PillButton } from '@/components/PillButton';
import { Screen } from '@/components/Screen';
import { SectionHeading } from '@/components/SectionHeading';
import { TitleBar } from '@/components/TitleBar';
import { LAYOUT } from '@/config/layout';
import { SPACING } from '@/config/theme';
import { getReminderGroup, type Reminder } from '@/domain/reminder';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useListRemindersInfiniteQuery } from '@/store/reminderApi';
import { ReminderAccessNotice } from '../shared/ReminderAccessNotice';
import { PostponeSheet } from './PostponeSheet';
import { ReminderRow } from './ReminderRow';

export function RemindersScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useCurrentTime();
  const [reminderToPostpone, setReminderToPostpone] = useState<Reminder | null>(null);
  const openNewEvent = () => navigation.navigate('EventForm', {});

  function renderReminder(reminder: Reminder, previousReminder: Reminder | undefined) {
    const group = getReminderGroup(reminder.reminderAt, now);
    const isFirstInGroup = !previousReminder || getReminderGroup(previousReminder.reminderAt, now) !== group;
    return (
      <View style={LAYOUT.stack}>
        {isFirstInGroup && <SectionHeading title={t(`reminders.groups.${group}`)} />}
        <ReminderRow reminder={reminder} now={now} onPostpone={() => setReminderToPostpone(reminder)} />
      </View>
    );
  }

  return (
    <Screen>
      <TitleBar title={t('reminders.title')}>
        <PillButton icon="plus" label={t('common.new')} accessibilityLabel={t('events.new')} onPress={openNewEvent} />
      </TitleBar>
      <PagedList
        query={useListRemindersInfiniteQuery()}
        renderItem={renderReminder}
        header={
          <View style={styles.header}>
            <ReminderAccessNotice />
          </View>
        }
        emptyView={
          <EmptyListView
            icon="bell-outline"
            title={t('reminders.empty.title')}
            message={t('reminders.empty.message')}
            action={{ label: t('events.new'), icon: 'plus', onPress: openNewEvent }}
          />
        }
      />
      {reminderToPostpone && (
        <PostponeSheet reminder={reminderToPostpone} onDismiss={() => setReminderToPostpone(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACING.gap } });
