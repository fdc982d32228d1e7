import { useInfiniteQuery } from '@tanstack/react-query';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { joinDetails } from '../../../shared/domain/text';
import { createPagedQuery } from '../../../shared/infrastructure/query/queryKeys';
import { IconTile } from '../../../shared/ui/IconTile';
import { TemplateList } from '../components/TemplateList';
import { countCriticalItems } from '../domain/checklists';
import { useCatalogText } from '../locales';

export function ChecklistListScreen() {
  const t = useCatalogText();
  const query = useInfiniteQuery(createPagedQuery('/checklist-templates', {}));
  return (
    <TemplateList
      query={query}
      title={t('checklists.title')}
      formRoute="ChecklistTemplateForm"
      leading={<IconTile icon={ClipboardCheck} tone="teal" />}
      getSubtitle={({ items }) =>
        joinDetails(
          t('itemCount', { count: items.length }),
          countCriticalItems(items) > 0 &&
            t('checklists.criticalCount', { count: countCriticalItems(items) }),
        )
      }
      emptyState={{
        illustration: 'clipboard',
        title: t('checklists.emptyTitle'),
        message: t('checklists.emptyMessage'),
      }}
    />
  );
}
