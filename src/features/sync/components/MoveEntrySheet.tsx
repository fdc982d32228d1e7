import type { Entry } from '../../../shared/infrastructure/sync/queue/records';
import { CustomerSheet } from '../../../shared/pickers/CustomerSheet';
import {
  ProjectSheet,
  type PickedProject,
} from '../../../shared/pickers/ProjectSheet';
import { PARENT_KINDS } from '../domain/moveToParent';
import { useSyncActions } from '../hooks/useSyncActions';
import { useSyncScreenText } from '../locales';
import { StageSheet } from './StageSheet';

export interface Move {
  entry: Entry;
  /** Set once the project of a site log is chosen; its stage is chosen next. */
  project?: PickedProject;
}

interface Props {
  move: Move;
  onChange: (move: Move | null) => void;
}

/** Chooses a new parent for a refused entry. */
export function MoveEntrySheet({ move: { entry, project }, onChange }: Props) {
  const t = useSyncScreenText();
  const { moveEntry } = useSyncActions();
  const parentKind = PARENT_KINDS[entry.kind];
  const close = () => onChange(null);

  if (parentKind === 'customer') {
    return (
      <CustomerSheet
        onClose={close}
        onSelect={({ id, name }) =>
          moveEntry(entry, { name, ids: { customerId: id } })
        }
      />
    );
  }
  if (project) {
    const { id: projectId, name } = project;
    return (
      <StageSheet
        projectId={projectId}
        onClose={close}
        onSelect={stageId =>
          moveEntry(entry, { name, ids: { projectId, stageId } })
        }
      />
    );
  }
  return (
    <ProjectSheet
      isOpen
      title={t('choose.project')}
      onClose={close}
      onSelect={picked =>
        parentKind === 'stage'
          ? onChange({ entry, project: picked })
          : moveEntry(entry, {
              name: picked.name,
              ids: { projectId: picked.id },
            })
      }
    />
  );
}
