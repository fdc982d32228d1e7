import { View } from 'react-native';
import { joinDetails } from '../../../shared/domain/text';
import { useCompanyDates } from '../../../shared/hooks/useCompanyDates';
import { ReviewStateBadge } from '../../../shared/review/ReviewStateBadge';
import { Card } from '../../../shared/ui/Card';
import { Text } from '../../../shared/ui/Text';
import type { DesignSummary } from '../domain/design';
import { useDesignText } from '../locales';
import { FileImage } from './FileImage';

export function DesignCard({
  design,
  onPress,
}: {
  design: DesignSummary;
  onPress: () => void;
}) {
  const t = useDesignText();
  const { formatRelativeDate } = useCompanyDates();
  const { files, version, title, state } = design;
  return (
    <Card hasPadding={false} onPress={onPress}>
      {files.length > 0 && (
        <View className="border-b border-border">
          <FileImage file={files[0]} size="cover" />
        </View>
      )}
      <View className="gap-1 p-4">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <Text variant="heading" numberOfLines={3} className="shrink">
            {title}
          </Text>
          <ReviewStateBadge state={state} />
        </View>
        <Text variant="metadata" color="muted-foreground">
          {joinDetails(
            `v${version}`,
            t('fileCount', { count: files.length }),
            design.author.displayName,
            formatRelativeDate(design.updatedAt),
          )}
        </Text>
        {state === 'rejected' && (
          <Text variant="metadata" color="destructive" numberOfLines={3}>
            {design.reviewComment}
          </Text>
        )}
      </View>
    </Card>
  );
}
