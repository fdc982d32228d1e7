import Camera from 'lucide-react-native/icons/camera';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { joinDetails } from '../../../shared/domain/text';
import { useCompanyDates } from '../../../shared/hooks/useCompanyDates';
import { Button } from '../../../shared/ui/Button';
import { Card } from '../../../shared/ui/Card';
import { Icon } from '../../../shared/ui/Icon';
import { PressableArea } from '../../../shared/ui/PressableArea';
import { Text } from '../../../shared/ui/Text';
import type { Stage } from '../domain/stage';
import { useSiteLogEntries } from '../hooks/useSiteLogEntries';
import type { StageActions } from '../hooks/useStageActions';
import { useProgressText } from '../locales';
import { SiteLogContent } from './SiteLogContent';
import { StageDateLine } from './StageDateLine';
import { StagePercentBar } from './StagePercentBar';

interface Props {
  stage: Stage;
  actions: StageActions;
  /** When `stage` was fetched. */
  dataUpdatedAt: number;
}

export function ActiveStageCard({ stage, actions, dataUpdatedAt }: Props) {
  const t = useProgressText();
  const { formatDate, formatDateRange } = useCompanyDates();
  const [latestSiteLog] = useSiteLogEntries(
    stage.id,
    stage.latestSiteLog ? [stage.latestSiteLog] : [],
    dataUpdatedAt,
  );

  return (
    <Card outlineTone="info" className="gap-2.5">
      <PressableArea
        onPress={() => actions.openStage(stage)}
        className="min-h-11 gap-0.5"
      >
        <View className="flex-row items-center gap-2">
          <Text variant="heading" numberOfLines={2} className="flex-1">
            {stage.name}
          </Text>
          <Icon icon={ChevronRight} size={18} color="muted-foreground" />
        </View>
        <StageDateLine
          stage={stage}
          text={joinDetails(
            t('stage.planned', {
              range: formatDateRange(stage.plannedStart, stage.plannedEnd),
            }),
            stage.actualStart !== stage.plannedStart &&
              stage.actualStart &&
              t('stage.started', { date: formatDate(stage.actualStart) }),
          )}
        />
      </PressableArea>
      <StagePercentBar stage={stage} actions={actions} />
      {latestSiteLog && (
        <SiteLogContent siteLog={latestSiteLog} maxLineCount={3} />
      )}
      {actions.canManage && (
        <View className="flex-row flex-wrap gap-2">
          <Button
            icon={Camera}
            label={t('siteLog.action')}
            className="grow"
            onPress={() => actions.openSiteLogForm(stage)}
          />
          <Button
            variant="secondary"
            label={t('completion.action')}
            className="grow"
            onPress={() => actions.openSheet('completion', stage)}
          />
        </View>
      )}
    </Card>
  );
}
