import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import { QueryContent } from '../../../shared/components/QueryContent';
import type { Schemas } from '../../../shared/infrastructure/api/types';
import { getDesignsQuery } from '../../../shared/queries/designs';
import { VersionList } from '../../../shared/review/VersionList';
import { Button } from '../../../shared/ui/Button';
import { EmptyState } from '../../../shared/ui/EmptyState';
import type { DesignSummary } from '../domain/design';
import { useDesignText } from '../locales';
import { DesignCard } from './DesignCard';

/** The project's latest design, then every version. */
export function DesignsSection({ project }: { project: Schemas['Project'] }) {
  const t = useDesignText();
  const navigation = useNavigation();
  const query = useQuery(getDesignsQuery(project.id));
  const canEdit =
    project.allowedActions.includes('edit_designs') &&
    project.stage !== 'cancelled';
  const addAction = {
    label: t('section.add'),
    icon: Plus,
    onPress: () => navigation.navigate('DesignForm', { projectId: project.id }),
  };

  function openDesign({ id }: DesignSummary) {
    navigation.navigate('DesignDetail', { designId: id });
  }

  return (
    <QueryContent query={query} skeleton="cards">
      {({ items: designs }) =>
        designs.length === 0 ? (
          <EmptyState
            illustration="document"
            title={t('section.emptyTitle')}
            message={t(
              canEdit ? 'section.emptyMessage' : 'section.emptyReadOnlyMessage',
            )}
            actions={[canEdit && addAction]}
          />
        ) : (
          <>
            <DesignCard
              design={designs[0]}
              onPress={() => openDesign(designs[0])}
            />
            <VersionList
              versions={designs}
              getTitle={design => design.title}
              onOpen={openDesign}
            />
            {canEdit && designs.every(design => design.state !== 'draft') && (
              <Button variant="secondary" {...addAction} />
            )}
          </>
        )
      }
    </QueryContent>
  );
}
