import { useNavigation } from '@react-navigation/native';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { QueryList } from '../../../shared/components/QueryList';
import { Button } from '../../../shared/ui/Button';
import {
  EmptyState,
  type EmptyStateProps,
} from '../../../shared/ui/EmptyState';
import { FooterBar } from '../../../shared/ui/FooterBar';
import { ListRow } from '../../../shared/ui/ListRow';
import { Screen } from '../../../shared/ui/Screen';
import { StackHeader } from '../../../shared/ui/StackHeader';
import { useCatalogText } from '../locales';

interface Props<Template> {
  query: UseInfiniteQueryResult<Template[]>;
  title: string;
  formRoute:
    | 'StageTemplateForm'
    | 'ChecklistTemplateForm'
    | 'BudgetTemplateForm';
  leading: ReactNode;
  getSubtitle: (template: Template) => string;
  emptyState: Omit<EmptyStateProps, 'actions'>;
}

/** The screen that lists one kind of template. */
export function TemplateList<Template extends { id: string; name: string }>({
  query,
  title,
  formRoute,
  leading,
  getSubtitle,
  emptyState,
}: Props<Template>) {
  const t = useCatalogText();
  const navigation = useNavigation();
  const hasTemplates = Boolean(query.data?.length);
  const addAction = {
    icon: Plus,
    label: t('template.add'),
    onPress: () => navigation.navigate(formRoute),
  };
  return (
    <Screen
      body="list"
      header={<StackHeader title={title} />}
      footer={
        hasTemplates && (
          <FooterBar>
            <Button {...addAction} />
          </FooterBar>
        )
      }
    >
      <QueryList
        query={query}
        layout="grouped"
        renderItem={template => (
          <ListRow
            title={template.name}
            subtitle={getSubtitle(template)}
            leading={leading}
            onPress={() =>
              navigation.navigate(formRoute, { templateId: template.id })
            }
          />
        )}
        empty={<EmptyState {...emptyState} actions={[addAction]} />}
      />
    </Screen>
  );
}
