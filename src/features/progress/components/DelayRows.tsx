import { View } from 'react-native';
import { joinDetails } from '../../../shared/domain/text';
import { useCompanyDates } from '../../../shared/hooks/useCompanyDates';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { SectionLabel } from '../../../shared/ui/SectionLabel';
import { StatusBadge } from '../../../shared/ui/StatusBadge';
import { Text } from '../../../shared/ui/Text';
import type { Stage } from '../domain/stage';
import { useProgressText } from '../locales';

/** The delays of `stages` under a label. Renders nothing without any. */
export function DelayRows({ stages }: { stages: readonly Stage[] }) {
  const t = useProgressText();
  const { formatDate } = useCompanyDates();
  if (stages.every(({ delays }) => delays.length === 0)) {
    return null;
  }
  return (
    <>
      <SectionLabel title={t('delay.listTitle')} />
      <RowGroup>
        {stages.flatMap(stage =>
          stage.delays.map((delay, index) => (
            <View key={`${stage.id}/${index}`} className="gap-0.5 px-4 py-3">
              <View className="flex-row items-start gap-3">
                <Text weight="medium" className="flex-1">
                  {delay.reason}
                </Text>
                <StatusBadge
                  tone="warning"
                  label={t('delay.added', { count: delay.days })}
                />
              </View>
              <Text variant="metadata" color="muted-foreground">
                {joinDetails(
                  stages.length > 1 && stage.name,
                  delay.authorName,
                  formatDate(delay.recordedOn),
                )}
              </Text>
            </View>
          )),
        )}
      </RowGroup>
    </>
  );
}
