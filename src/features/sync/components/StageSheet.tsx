import { useQuery } from '@tanstack/react-query';
import { QueryFallback } from '../../../shared/components/QueryFallback';
import { getStagesQuery } from '../../../shared/queries/progress';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { SelectSheet } from '../../../shared/ui/SelectSheet';
import { useSyncScreenText } from '../locales';

interface Props {
  projectId: string;
  onClose: () => void;
  onSelect: (stageId: string) => void;
}

export function StageSheet({ projectId, onClose, onSelect }: Props) {
  const t = useSyncScreenText();
  const query = useQuery(getStagesQuery(projectId));
  const stages = query.data?.items;
  return (
    <SelectSheet<string>
      isOpen
      onClose={onClose}
      title={t('choose.stage')}
      options={
        stages?.map(({ id, name }) => ({ value: id, label: name })) ?? []
      }
      value={null}
      onChange={onSelect}
      empty={
        stages ? (
          <EmptyState
            isCompact
            illustration="clipboard"
            title={t('choose.noStages')}
          />
        ) : (
          <QueryFallback query={query} />
        )
      }
    />
  );
}
