import { useQuery } from '@tanstack/react-query';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { View } from 'react-native';
import { QueryScreen } from '../../../shared/components/QueryScreen';
import type { ScreenProps } from '../../../shared/navigation/types';
import { getDesignQuery } from '../../../shared/queries/designs';
import { isEditableDraft } from '../../../shared/review/reviewable';
import { ReviewFooter } from '../../../shared/review/ReviewFooter';
import { ReviewHistory } from '../../../shared/review/ReviewHistory';
import { ReviewNotice } from '../../../shared/review/ReviewNotice';
import { ReviewStateBadge } from '../../../shared/review/ReviewStateBadge';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { IconButton } from '../../../shared/ui/IconButton';
import { Screen } from '../../../shared/ui/Screen';
import { SectionLabel } from '../../../shared/ui/SectionLabel';
import { StackHeader } from '../../../shared/ui/StackHeader';
import { Text } from '../../../shared/ui/Text';
import { DesignFiles } from '../components/DesignFiles';
import { PreviousComment } from '../components/PreviousComment';
import type { Design } from '../domain/design';
import { useDesignActions } from '../hooks/useDesignActions';
import { useDesignText } from '../locales';

export function DesignDetailScreen({ route }: ScreenProps<'DesignDetail'>) {
  const t = useDesignText();
  const query = useQuery(getDesignQuery(route.params.designId));
  return (
    <QueryScreen query={query} title={t('title')}>
      {design => (
        <DesignDetail
          key={design.id}
          design={design}
          onRefresh={() => query.refetch()}
        />
      )}
    </QueryScreen>
  );
}

function DesignDetail({
  design,
  onRefresh,
}: {
  design: Design;
  onRefresh: () => unknown;
}) {
  const t = useDesignText();
  const { editDraft, deleteDraft, reviewHandlers } = useDesignActions(design);
  const canEdit = isEditableDraft(design);
  const hasFiles = design.files.length > 0;
  return (
    <Screen
      onRefresh={onRefresh}
      header={
        <StackHeader
          title={t('detail.title', { version: design.version })}
          subtitle={design.projectName}
          trailing={<ReviewStateBadge state={design.state} />}
          actions={
            canEdit && (
              <IconButton
                icon={Trash2}
                label={t('detail.delete')}
                onPress={deleteDraft}
              />
            )
          }
        />
      }
      footer={
        <ReviewFooter record={design} isEmpty={!hasFiles} {...reviewHandlers} />
      }
    >
      <ReviewNotice record={design} />
      <PreviousComment design={design} />
      <View className="gap-1">
        <Text role="heading" variant="figure">
          {design.title}
        </Text>
        {design.note !== '' && <Text>{design.note}</Text>}
      </View>
      <SectionLabel
        title={t('fields.files')}
        action={
          canEdit
            ? { icon: Pencil, label: t('detail.edit'), onPress: editDraft }
            : undefined
        }
      />
      {hasFiles ? (
        <DesignFiles files={design.files} />
      ) : (
        <EmptyState
          isCompact
          illustration="document"
          title={t('detail.noFiles')}
          actions={[
            canEdit && {
              icon: Plus,
              label: t('detail.addFiles'),
              onPress: editDraft,
            },
          ]}
        />
      )}
      <ReviewHistory record={design} />
    </Screen>
  );
}
