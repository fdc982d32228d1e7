import ChartColumn from 'lucide-react-native/icons/chart-column';
import { Card } from '../../../shared/ui/Card';
import { IconTile } from '../../../shared/ui/IconTile';
import { SectionLabel } from '../../../shared/ui/SectionLabel';
import { Text } from '../../../shared/ui/Text';
import { useReportText } from '../locales';

export function EmptySection({ title }: { title: string }) {
  const t = useReportText();
  return (
    <>
      <SectionLabel title={title} />
      <Card className="items-center gap-2">
        <IconTile icon={ChartColumn} tone="neutral" />
        <Text variant="metadata" color="muted-foreground">
          {t('nothingInPeriod')}
        </Text>
      </Card>
    </>
  );
}
