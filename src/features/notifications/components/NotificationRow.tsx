import { View } from 'react-native';
import { RECORD_APPEARANCE } from '../../../shared/components/recordAppearance';
import { joinDetails } from '../../../shared/domain/text';
import { useCompanyDates } from '../../../shared/hooks/useCompanyDates';
import { IconTile } from '../../../shared/ui/IconTile';
import { PressableArea } from '../../../shared/ui/PressableArea';
import { Text } from '../../../shared/ui/Text';
import type { Tone } from '../../../shared/ui/theme/tones';
import type { Notification, NotificationKind } from '../domain/notifications';
import { useOpenNotification } from '../hooks/useOpenNotification';
import { useNotificationText } from '../locales';

/** Other kinds have the tone of their record. */
const TONES_BY_KIND: Partial<Record<NotificationKind, Tone>> = {
  review_approved: 'success',
  review_rejected: 'destructive',
  follow_up_due: 'info',
  stage_late: 'destructive',
  defect_overdue: 'destructive',
};

export function NotificationRow({
  notification,
}: {
  notification: Notification;
}) {
  const t = useNotificationText();
  const openNotification = useOpenNotification();
  const { today, getDate, formatTime, formatRelativeDate } = useCompanyDates();
  const { id, kind, refKind, refId, read, createdAt } = notification;
  const { icon, tone } = RECORD_APPEARANCE[refKind];
  const timeText =
    getDate(createdAt) === today
      ? formatTime(createdAt)
      : formatRelativeDate(createdAt);

  return (
    <PressableArea
      className="flex-row gap-3 px-4 py-3"
      accessibilityLabel={joinDetails(
        !read && t('inbox.unread'),
        notification.text,
        timeText,
      )}
      onPress={() => openNotification({ notificationId: id, refKind, refId })}
    >
      <IconTile icon={icon} tone={TONES_BY_KIND[kind] ?? tone} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <Text weight={read ? 'medium' : 'semibold'} className="flex-1">
            {notification.title}
          </Text>
          {!read && <View className="h-2.5 w-2.5 rounded-full bg-chart-blue" />}
        </View>
        <Text
          variant="metadata"
          color={read ? 'muted-foreground' : 'foreground'}
          numberOfLines={3}
        >
          {notification.body}
        </Text>
        <Text variant="caption" color="muted-foreground" isTabular>
          {timeText}
        </Text>
      </View>
    </PressableArea>
  );
}
