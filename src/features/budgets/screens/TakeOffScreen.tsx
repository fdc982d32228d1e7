import { useQuery } from '@tanstack/react-query';
import FileText from 'lucide-react-native/icons/file-text';
import { QueryScreen } from '../../../shared/components/QueryScreen';
import { useOpenDocument } from '../../../shared/hooks/useOpenDocument';
import type { Schemas } from '../../../shared/infrastructure/api/types';
import type { ScreenProps } from '../../../shared/navigation/types';
import { Button } from '../../../shared/ui/Button';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { FooterBar } from '../../../shared/ui/FooterBar';
import { PagedList } from '../../../shared/ui/PagedList';
import { Screen } from '../../../shared/ui/Screen';
import { StackHeader } from '../../../shared/ui/StackHeader';
import { TakeOffRow } from '../components/TakeOffRow';
import { getTakeOffQuery } from '../domain/queries';
import { useBudgetSubtitle } from '../hooks/useBudgetSubtitle';
import { useBudgetText } from '../locales';

function getItemKey({
  category,
  name,
  note,
  unit,
  isOwnerSupplied,
}: Schemas['TakeOffItem']): string {
  return JSON.stringify([category, name, note, unit, isOwnerSupplied]);
}

export function TakeOffScreen({ route }: ScreenProps<'BudgetTakeOff'>) {
  const t = useBudgetText();
  const { budgetId } = route.params;
  const query = useQuery(getTakeOffQuery(budgetId));
  const subtitle = useBudgetSubtitle(budgetId);
  const openDocument = useOpenDocument();
  const title = t('takeOff.title');

  function openPdf() {
    const params = { path: { budget_id: budgetId } };
    return openDocument(title, api =>
      api.POST('/budgets/{budget_id}/take-off-sheet', { params }),
    );
  }

  return (
    <QueryScreen query={query} title={title} skeleton="list">
      {({ items }) => (
        <Screen
          body="list"
          header={<StackHeader title={title} subtitle={subtitle} />}
          footer={
            items.length > 0 && (
              <FooterBar>
                <Button
                  icon={FileText}
                  label={t('takeOff.openPdf')}
                  onPress={openPdf}
                />
              </FooterBar>
            )
          }
        >
          <PagedList
            items={items}
            layout="plain"
            getKey={getItemKey}
            renderItem={(item, index) => (
              <TakeOffRow
                item={item}
                isNoteShown={items.some(
                  ({ name, note }) => name === item.name && note !== item.note,
                )}
                isFirstInCategory={items[index - 1]?.category !== item.category}
                isLastInCategory={items[index + 1]?.category !== item.category}
              />
            )}
            empty={
              <EmptyState illustration="clipboard" title={t('editor.empty')} />
            }
            onRefresh={query.refetch}
          />
        </Screen>
      )}
    </QueryScreen>
  );
}
