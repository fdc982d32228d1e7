import { View } from 'react-native';
import type { Schemas } from '../../../shared/infrastructure/api/types';
import { Avatar } from '../../../shared/ui/Avatar';
import { Card } from '../../../shared/ui/Card';
import { SectionLabel } from '../../../shared/ui/SectionLabel';
import { Text } from '../../../shared/ui/Text';
import type { OpenRecords } from '../hooks/useReports';
import { useReportText } from '../locales';
import { BarRow } from './BarRow';
import { EmptySection } from './EmptySection';

interface Props {
  managers: readonly Schemas['ManagerFigures'][];
  openRecords: OpenRecords;
}

export function ManagerSection({ managers, openRecords }: Props) {
  const t = useReportText();
  if (managers.length === 0) {
    return <EmptySection title={t('managers')} />;
  }
  return (
    <>
      <SectionLabel title={t('managers')} />
      {managers.map(
        ({ user, stageCount, onTimeCount, inspectionCount, averageScore }) => (
          <Card key={user.id}>
            <View className="flex-row items-center gap-2.5 pb-1">
              <Avatar name={user.displayName} size="small" />
              <Text variant="heading" className="flex-1">
                {user.displayName}
              </Text>
            </View>
            <BarRow
              label={t('metrics.stages')}
              value={`${onTimeCount} / ${stageCount}`}
              percent={stageCount && (100 * onTimeCount) / stageCount}
              onPress={() =>
                openRecords(
                  { metric: 'stages', userId: user.id },
                  user.displayName,
                )
              }
            />
            <BarRow
              label={t('inspectionCount', { count: inspectionCount })}
              value={averageScore ?? '—'}
              percent={Number(averageScore)}
              tone="success"
              onPress={() =>
                openRecords(
                  { metric: 'inspections', userId: user.id },
                  user.displayName,
                )
              }
            />
          </Card>
        ),
      )}
    </>
  );
}
