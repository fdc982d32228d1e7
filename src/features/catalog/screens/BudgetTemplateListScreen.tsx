import { useInfiniteQuery } from '@tanstack/react-query';
import Calculator from 'lucide-react-native/icons/calculator';
import { createPagedQuery } from '../../../shared/infrastructure/query/queryKeys';
import { IconTile } from '../../../shared/ui/IconTile';
import { TemplateList } from '../components/TemplateList';
import { useCatalogText } from '../locales';

export function BudgetTemplateListScreen() {
  const t = useCatalogText();
  const query = useInfiniteQuery(createPagedQuery('/budget-templates', {}));
  return (
    <TemplateList
      query={query}
      title={t('budgets.title')}
      formRoute="BudgetTemplateForm"
      leading={<IconTile icon={Calculator} tone="violet" />}
      getSubtitle={({ lines }) => t('budgets.count', { count: lines.length })}
      emptyState={{
        illustration: 'money',
        title: t('budgets.emptyTitle'),
        message: t('budgets.emptyMessage'),
      }}
    />
  );
}
