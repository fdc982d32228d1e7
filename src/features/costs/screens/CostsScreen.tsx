import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';
import Receipt from 'lucide-react-native/icons/receipt';
import { QueryList } from '../../../shared/components/QueryList';
import { QueryScreen } from '../../../shared/components/QueryScreen';
import { formatMoney } from '../../../shared/domain/decimals';
import { joinDetails } from '../../../shared/domain/text';
import { useCompanyDates } from '../../../shared/hooks/useCompanyDates';
import { AmountText } from '../../../shared/money/AmountText';
import type { ScreenProps } from '../../../shared/navigation/types';
import { Button } from '../../../shared/ui/Button';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { FooterBar } from '../../../shared/ui/FooterBar';
import { IconTile } from '../../../shared/ui/IconTile';
import { ListRow } from '../../../shared/ui/ListRow';
import { Screen } from '../../../shared/ui/Screen';
import { SectionLabel } from '../../../shared/ui/SectionLabel';
import { StackHeader } from '../../../shared/ui/StackHeader';
import { Text } from '../../../shared/ui/Text';
import { CostSummaryCards } from '../components/CostSummaryCards';
import { getCostsQuery, getCostSummaryQuery } from '../domain/queries';
import type { Cost } from '../domain/types';
import { useCostText } from '../locales';

const KIND_ICONS = { material: Package, labour: HardHat, other: Receipt };
const KIND_TONES = {
  material: 'teal',
  labour: 'violet',
  other: 'neutral',
} as const;

export function CostsScreen({ route, navigation }: ScreenProps<'Costs'>) {
  const t = useCostText();
  const { projectId } = route.params;
  const summaryQuery = useQuery(getCostSummaryQuery(projectId));
  const costsQuery = useInfiniteQuery(getCostsQuery(projectId));

  return (
    <QueryScreen query={summaryQuery} title={t('listTitle')}>
      {summary => (
        <Screen
          body="list"
          header={
            <StackHeader
              title={t('listTitle')}
              subtitle={summary.projectName}
            />
          }
          footer={
            <FooterBar>
              <Button
                icon={Plus}
                label={t('record')}
                onPress={() => navigation.navigate('CostForm', { projectId })}
              />
            </FooterBar>
          }
        >
          <QueryList
            query={costsQuery}
            layout="grouped"
            onRefresh={() =>
              Promise.all([summaryQuery.refetch(), costsQuery.refetch()])
            }
            header={
              <>
                <CostSummaryCards summary={summary} />
                <SectionLabel title={t('entries')} />
              </>
            }
            renderItem={cost => <CostRow cost={cost} />}
            empty={
              <EmptyState
                isCompact
                illustration="money"
                title={t('empty.title')}
                message={t('empty.message')}
              />
            }
          />
        </Screen>
      )}
    </QueryScreen>
  );
}

function CostRow({ cost }: { cost: Cost }) {
  const t = useCostText();
  const navigation = useNavigation();
  const { formatRelativeDate } = useCompanyDates();
  const { id, kind } = cost;
  return (
    <ListRow
      title={cost.payee}
      subtitle={joinDetails(cost.category, t(`kinds.${kind}`))}
      leading={<IconTile icon={KIND_ICONS[kind]} tone={KIND_TONES[kind]} />}
      trailing={
        <>
          <AmountText>{formatMoney(cost.amount)}</AmountText>
          <Text variant="metadata" color="muted-foreground">
            {formatRelativeDate(cost.incurredOn)}
          </Text>
        </>
      }
      onPress={() => navigation.navigate('CostForm', { costId: id })}
    />
  );
}
