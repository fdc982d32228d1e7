import { useNavigation } from '@react-navigation/native';
import { formatMoney } from '../../../shared/domain/decimals';
import { joinDetails } from '../../../shared/domain/text';
import type { Schemas } from '../../../shared/infrastructure/api/types';
import { Card } from '../../../shared/ui/Card';
import { SectionLabel } from '../../../shared/ui/SectionLabel';
import { Text } from '../../../shared/ui/Text';
import type { OpenRecords } from '../hooks/useReports';
import { useReportText } from '../locales';
import { BarRow } from './BarRow';
import { EmptySection } from './EmptySection';
import { TotalCard } from './TotalCard';

interface Props {
  margin: Schemas['MarginTotal'];
  openRecords: OpenRecords;
}

export function MarginSection({ margin, openRecords }: Props) {
  const t = useReportText();
  const navigation = useNavigation();
  if (margin.count === 0) {
    return <EmptySection title={t('metrics.margin')} />;
  }
  return (
    <>
      <SectionLabel title={t('metrics.margin')} />
      <TotalCard
        label={t('allProjects')}
        amount={margin.amount}
        caption={joinDetails(
          margin.percent && `${margin.percent}%`,
          t('contractCount', { count: margin.count }),
        )}
        onPress={() => openRecords({ metric: 'margin' })}
      />
      <Card>
        <Text variant="metadata" color="muted-foreground" className="pb-1">
          {t('marginHint')}
        </Text>
        {margin.lowestProjects.map(({ id, name, amount, percent }) => (
          <BarRow
            key={id}
            label={name}
            value={formatMoney(amount)}
            detail={percent ? `${Math.round(Number(percent))}%` : '—'}
            percent={Math.abs(Number(percent))}
            tone={amount.startsWith('-') ? 'destructive' : 'success'}
            onPress={() => navigation.navigate('Costs', { projectId: id })}
          />
        ))}
      </Card>
    </>
  );
}
