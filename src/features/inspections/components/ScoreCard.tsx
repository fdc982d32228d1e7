import { View } from 'react-native';
import { joinDetails } from '../../../shared/domain/text';
import { useCompanyDates } from '../../../shared/hooks/useCompanyDates';
import { Card } from '../../../shared/ui/Card';
import { ProgressRing } from '../../../shared/ui/ProgressRing';
import { Text } from '../../../shared/ui/Text';
import { TONES } from '../../../shared/ui/theme/tones';
import type { InspectionBody } from '../domain/checklist';
import {
  getOutcome,
  OUTCOME_TONES,
  type InspectionOverview,
} from '../domain/inspections';
import { formatScore } from '../domain/scores';
import { useInspectionText } from '../locales';
import { ResultFigures } from './ResultFigures';

const RING_COLORS = {
  success: 'chart-green',
  warning: 'chart-amber',
  destructive: 'chart-red',
  neutral: 'muted-foreground',
} as const;

interface Props {
  inspection: InspectionOverview & { stageName?: string | null };
  results: InspectionBody['results'];
}

export function ScoreCard({ inspection, results }: Props) {
  const t = useInspectionText();
  const { formatDateTime } = useCompanyDates();
  const outcome = getOutcome(inspection);
  const tone = OUTCOME_TONES[outcome];
  const score = formatScore(inspection.score);
  return (
    <Card className="gap-4">
      <View className="flex-row items-center gap-4">
        <ProgressRing
          size={92}
          label={t('form.scoreTitle', { score })}
          percent={Number(inspection.score)}
          text={score}
          color={RING_COLORS[tone]}
        />
        <View className="flex-1 gap-0.5">
          <Text variant="heading" color={TONES[tone].color}>
            {t(`outcomes.${outcome}`)}
          </Text>
          {outcome === 'notPassed' && (
            <Text variant="metadata">{t('criticalFailure')}</Text>
          )}
          <Text variant="metadata" color="muted-foreground">
            {formatDateTime(inspection.at)}
          </Text>
          {inspection.inspector && (
            <Text variant="metadata" color="muted-foreground">
              {joinDetails(
                inspection.inspector.displayName,
                inspection.stageName &&
                  t('stageName', { name: inspection.stageName }),
              )}
            </Text>
          )}
        </View>
      </View>
      <ResultFigures items={results} />
    </Card>
  );
}
