import { useTranslation } from 'react-i18next';
import { NoticeBanner } from '@/components/NoticeBanner';
import { useAdapters } from '@/context/AdaptersContext';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useForegroundEffect } from '@/hooks/useForegroundEffect';
import { usePermissionRequest } from '@/hooks/usePermissionRequest';
import { useSettingsAction } from '@/hooks/useSettingsAction';
import { useGetReminderAccessQuery, useReconcileRemindersMutation } from '@/store/reminderApi';

/** Names the system setting that blocks or delays reminders. Renders nothing when there is none. */
export function ReminderAccessNotice() {
  const { t } = useTranslation();
  const { notificationScheduler } = useAdapters();
  const requestPermission = usePermissionRequest();
  const { data: access, refetch } = useGetReminderAccessQuery(undefined, { refetchOnMountOrArgChange: true });
  const [reconcileReminders] = useReconcileRemindersMutation();
  const settingsAction = useSettingsAction();
  const [openAlarmSettings] = useAsyncAction(() => notificationScheduler.openExactAlarmSettings());
  const [allowNotifications] = useAsyncAction(async () => {
    if (await requestPermission('notifications')) await reconcileReminders().unwrap();
    await refetch();
  });
  useForegroundEffect(refetch);

  if (!access) return null;
  if (access.permissionStatus !== 'granted') {
    const action =
      access.permissionStatus === 'denied'
        ? settingsAction
        : { label: t('reminders.allowNotifications'), onPress: allowNotifications };
    return <NoticeBanner icon="bell-off-outline" message={t('reminders.notificationsOff')} action={action} />;
  }
  return (
    !access.canScheduleExactly && (
      <NoticeBanner
        icon="alarm"
        tone="info"
        message={t('reminders.inexact')}
        action={{ label: t('permissions.openSettings'), onPress: openAlarmSettings }}
      />
    )
  );
}
