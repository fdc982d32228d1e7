import { View } from 'react-native';
import { useCompanyDates } from '../../../shared/hooks/useCompanyDates';
import { Card } from '../../../shared/ui/Card';
import { KeyValueRow } from '../../../shared/ui/KeyValueRow';
import { Text } from '../../../shared/ui/Text';
import type { StageContext } from '../domain/stage';
import type { StageActions } from '../hooks/useStageActions';
import { useProgressText } from '../locales';
import { StageStateBadge } from './stageBadges';
import { StagePercentBar } from './StagePercentBar';

interface Props {
  context: StageContext;
  actions: StageActions;
}

export function StageSummaryCard({
  context: { stages, stage },
  actions,
}: Props) {
  const t = useProgressText();
  const { formatDate, formatDateRange } = useCompanyDates();
  const {
    plannedStart,
    plannedEnd,
    originalStart,
    originalEnd,
    actualStart,
    actualEnd,
    forecastStart,
    forecastEnd,
  } = stage;
  const isForecastLate = stage.state !== 'done' && forecastEnd > plannedEnd;

  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="heading">
          {t('stage.number', { number: stage.order + 1, total: stages.length })}
        </Text>
        <StageStateBadge state={stage.state} />
      </View>
      {stage.state === 'active' && (
        <StagePercentBar stage={stage} actions={actions} />
      )}
      <KeyValueRow
        variant="plain"
        label={t('stage.plannedDates')}
        value={formatDateRange(plannedStart, plannedEnd)}
      />
      {originalStart !== null && originalEnd !== null && (
        <KeyValueRow
          variant="plain"
          label={t('stage.originalDates')}
          value={formatDateRange(originalStart, originalEnd)}
          valueColor="muted-foreground"
        />
      )}
      {actualStart !== null && (
        <KeyValueRow
          variant="plain"
          label={t('stage.actualDates')}
          value={
            actualEnd
              ? formatDateRange(actualStart, actualEnd)
              : t('stage.since', { date: formatDate(actualStart) })
          }
        />
      )}
      {isForecastLate && (
        <KeyValueRow
          variant="plain"
          label={t('stage.forecastDates')}
          value={formatDateRange(forecastStart, forecastEnd)}
          valueColor="warning"
        />
      )}
    </Card>
  );
}
