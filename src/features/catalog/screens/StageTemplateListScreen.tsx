import { useInfiniteQuery } from '@tanstack/react-query';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { joinDetails } from '../../../shared/domain/text';
import { createPagedQuery } from '../../../shared/infrastructure/query/queryKeys';
import { useCommonText } from '../../../shared/locales';
import { IconTile } from '../../../shared/ui/IconTile';
import { TemplateList } from '../components/TemplateList';
import { sumDurations } from '../domain/stages';
import { useCatalogText } from '../locales';

export function StageTemplateListScreen() {
  const t = useCatalogText();
  const tCommon = useCommonText();
  const query = useInfiniteQuery(createPagedQuery('/stage-templates', {}));
  return (
    <TemplateList
      query={query}
      title={t('stages.title')}
      formRoute="StageTemplateForm"
      leading={<IconTile icon={CalendarRange} tone="info" />}
      getSubtitle={({ items }) =>
        joinDetails(
          t('stages.count', { count: items.length }),
          tCommon('dayCount', { count: sumDurations(items) }),
        )
      }
      emptyState={{
        illustration: 'done',
        title: t('stages.emptyTitle'),
        message: t('stages.emptyMessage'),
      }}
    />
  );
}
