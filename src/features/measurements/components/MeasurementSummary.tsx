import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';
import { joinDetails } from '../../../shared/domain/text';
import { useCompanyDates } from '../../../shared/hooks/useCompanyDates';
import { ConflictCopyNotice } from '../../../shared/infrastructure/sync/ConflictCopyNotice';
import { useQueuedWrite } from '../../../shared/infrastructure/sync/useLocalWrites';
import { Card } from '../../../shared/ui/Card';
import { Notice } from '../../../shared/ui/Notice';
import { Text } from '../../../shared/ui/Text';
import { sumFigures } from '../domain/roomEvaluation';
import type { MeasurementEditor } from '../hooks/useMeasurementEditor';
import { useMeasurementText } from '../locales';
import { MeasurementBadge } from './MeasurementBadge';
import { RoomFigures } from './RoomFigures';

/** The notices and the whole home's figures, above the list of rooms. */
export function MeasurementSummary({ editor }: { editor: MeasurementEditor }) {
  const t = useMeasurementText();
  const { formatRelativeDate } = useCompanyDates();
  const { measurement, customer, canEdit } = editor;
  const { rooms } = editor.draft;
  const syncStatus = useQueuedWrite('measurement', measurement.id)?.syncStatus;
  const project = measurement.serverRecord?.project;
  return (
    <>
      <ConflictCopyNotice recordId={measurement.id} />
      {!canEdit && (
        <Notice
          tone="neutral"
          icon={Lock}
          message={t(
            editor.isProjectCancelled
              ? 'editor.projectCancelled'
              : 'editor.readOnly',
          )}
        />
      )}
      {canEdit && editor.isDirty && project && (
        <Notice message={t('editor.budgetFollows', { name: project.name })} />
      )}
      {rooms.length > 0 && (
        <Card className="gap-3">
          <View className="gap-1">
            <Text variant="heading">
              {customer?.address || t('editor.wholeHome')}
            </Text>
            <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
              <Text
                variant="metadata"
                color="muted-foreground"
                className="shrink"
              >
                {joinDetails(
                  t('roomCount', { count: rooms.length }),
                  measurement.serverRecord?.author.displayName,
                  formatRelativeDate(measurement.createdAt),
                )}
              </Text>
              <MeasurementBadge
                isSubmitted={measurement.isSubmitted}
                syncStatus={syncStatus}
              />
            </View>
          </View>
          <View className="border-t border-border pt-3">
            <RoomFigures figures={sumFigures(rooms)} />
          </View>
        </Card>
      )}
    </>
  );
}
