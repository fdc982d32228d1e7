import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { QueryList } from '../../../shared/components/QueryList';
import { RECORD_APPEARANCE } from '../../../shared/components/recordAppearance';
import { joinDetails } from '../../../shared/domain/text';
import { useErrorToast } from '../../../shared/errors/useErrorToast';
import { useMembership } from '../../../shared/infrastructure/session/useSession';
import { getStagesQuery } from '../../../shared/queries/progress';
import { getProjectsQuery } from '../../../shared/queries/projects';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { IconTile } from '../../../shared/ui/IconTile';
import { ListRow } from '../../../shared/ui/ListRow';
import { Sheet } from '../../../shared/ui/Sheet';
import { useWorkbenchText } from '../locales';

/** Picks a project under construction and opens a site log for its current stage. */
export function SiteLogStartSheet({ onClose }: { onClose: () => void }) {
  const t = useWorkbenchText();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const showError = useErrorToast();
  const isAdmin = useMembership().user.roles.includes('admin');
  const query = useInfiniteQuery(
    getProjectsQuery({ isMine: !isAdmin, stage: 'construction' }),
  );

  async function startSiteLog(projectId: string) {
    const { items: stages } = await queryClient.ensureQueryData(
      getStagesQuery(projectId),
    );
    const stage =
      stages.find(({ state }) => state !== 'done') ?? stages[stages.length - 1];
    onClose();
    navigation.navigate('SiteLogForm', { projectId, stageId: stage.id });
  }

  return (
    <Sheet isOpen onClose={onClose} title={t('sites.title')} body="list">
      <QueryList
        query={query}
        empty={
          <EmptyState
            isCompact
            illustration="house"
            title={t('sites.emptyTitle')}
            message={t('sites.emptyMessage')}
          />
        }
        renderItem={({ id, name, customer, status }) => (
          <ListRow
            title={name}
            subtitle={joinDetails(
              customer.name,
              status.schedule?.currentStageName,
            )}
            leading={<IconTile {...RECORD_APPEARANCE.project} />}
            onPress={() => startSiteLog(id).catch(showError)}
          />
        )}
      />
    </Sheet>
  );
}
