import { Card } from '../../../shared/ui/Card';
import { SectionLabel } from '../../../shared/ui/SectionLabel';
import { Text } from '../../../shared/ui/Text';
import { useReportText } from '../locales';

export function EmptySection({ title }: { title: string }) {
  const t = useReportText();
  return (
    <>
      <SectionLabel title={title} />
      <Card>
        <Text color="muted-foreground">{t('nothingInPeriod')}</Text>
      </Card>
    </>
  );
}
