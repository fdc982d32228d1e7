import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { View } from 'react-native';
import { RECORD_APPEARANCE } from '../../../shared/components/recordAppearance';
import { joinDetails } from '../../../shared/domain/text';
import { getOpenInspectionRequestsQuery } from '../../../shared/queries/inspections';
import { DueDateBadge } from '../../../shared/repairs/DueDateBadge';
import { ShowMoreButton } from '../../../shared/repairs/ShowMoreButton';
import { IconTile } from '../../../shared/ui/IconTile';
import { ListRow } from '../../../shared/ui/ListRow';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { SectionLabel } from '../../../shared/ui/SectionLabel';
import { useLocalInspectionIds } from '../hooks/useLocalInspectionIds';
import { useInspectionText } from '../locales';

/** The open requests of one project or of all. Renders nothing without any. */
export function OpenRequests({ projectId }: { projectId?: string }) {
  const t = useInspectionText();
  const navigation = useNavigation();
  const query = useInfiniteQuery({
    ...getOpenInspectionRequestsQuery(projectId),
    subscribed: useIsFocused(),
  });
  const localInspectionIds = useLocalInspectionIds(query.dataUpdatedAt);
  const requests = query.data?.filter(({ id }) => !localInspectionIds.has(id));
  if (!requests?.length) {
    return null;
  }
  return (
    <>
      <SectionLabel title={t('list.requested')} />
      <RowGroup>
        {requests.map(request => (
          <ListRow
            key={request.id}
            leading={<IconTile {...RECORD_APPEARANCE.inspection_request} />}
            title={request.stageName ?? t('wholeProject')}
            subtitle={joinDetails(
              projectId ? request.requester.displayName : request.project.name,
              request.inspector?.displayName,
            )}
            onPress={() =>
              navigation.navigate('InspectionRequest', {
                requestId: request.id,
              })
            }
          >
            <View className="items-start pt-1">
              <DueDateBadge dueDate={request.dueDate} />
            </View>
          </ListRow>
        ))}
      </RowGroup>
      <ShowMoreButton query={query} />
    </>
  );
}
