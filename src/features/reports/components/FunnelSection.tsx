import { useState } from 'react';
import type { Schemas } from '../../../shared/infrastructure/api/types';
import { useCommonText } from '../../../shared/locales';
import { Card } from '../../../shared/ui/Card';
import { FilterChips } from '../../../shared/ui/FilterChips';
import { SectionLabel } from '../../../shared/ui/SectionLabel';
import { Text } from '../../../shared/ui/Text';
import type { OpenRecords } from '../hooks/useReports';
import { useReportText } from '../locales';
import { BarRow } from './BarRow';
import { EmptySection } from './EmptySection';

const GROUPINGS = ['total', 'sources', 'consultants'] as const;
const STEPS = ['leads', 'measured', 'quoted', 'signed'] as const;

interface Props {
  funnel: Schemas['Funnel'];
  openRecords: OpenRecords;
}

export function FunnelSection({ funnel, openRecords }: Props) {
  const t = useReportText();
  const tCommon = useCommonText();
  const [grouping, setGrouping] = useState<(typeof GROUPINGS)[number]>('total');
  const groups = {
    total: [
      { key: 'total', name: undefined, counts: funnel.total, filter: {} },
    ],
    sources: funnel.sources.map(({ source, ...counts }) => ({
      key: source,
      name: tCommon(`customerSources.${source}`),
      counts,
      filter: { source },
    })),
    consultants: funnel.consultants.map(({ user, ...counts }) => ({
      key: user.id,
      name: user.displayName,
      counts,
      filter: { userId: user.id },
    })),
  }[grouping];

  if (funnel.total.leads === 0) {
    return <EmptySection title={t('funnel')} />;
  }
  return (
    <>
      <SectionLabel title={t('funnel')} />
      <FilterChips
        options={GROUPINGS.map(value => ({
          value,
          label: t(`funnelBy.${value}`),
        }))}
        value={grouping}
        onChange={setGrouping}
      />
      {groups.map(({ key, name, counts, filter }) => (
        <Card key={key}>
          {name !== undefined && <Text variant="heading">{name}</Text>}
          {STEPS.map(metric => {
            const percent = Math.round((100 * counts[metric]) / counts.leads);
            return (
              <BarRow
                key={metric}
                label={t(`metrics.${metric}`)}
                value={String(counts[metric])}
                detail={`${percent}%`}
                percent={percent}
                tone={metric === 'signed' ? 'success' : 'info'}
                onPress={() => openRecords({ metric, ...filter }, name)}
              />
            );
          })}
        </Card>
      ))}
    </>
  );
}
