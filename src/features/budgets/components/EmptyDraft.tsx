import { EmptyState } from '../../../shared/ui/EmptyState';
import type { Budget } from '../domain/budget';
import { useLineSources } from '../hooks/useLineSources';
import { useBudgetText } from '../locales';

export function EmptyDraft({ draft }: { draft: Budget }) {
  const t = useBudgetText();
  const { sources, sourceSheets } = useLineSources(draft);
  const hasRooms = draft.rooms.length > 0;
  return (
    <>
      <EmptyState
        illustration="money"
        title={t('editor.empty')}
        message={t(
          hasRooms ? 'editor.emptyWithRooms' : 'editor.emptyWithoutRooms',
        )}
        actions={
          hasRooms
            ? [sources.generate, sources.priceList]
            : [sources.priceList, sources.custom]
        }
      />
      {sourceSheets}
    </>
  );
}
