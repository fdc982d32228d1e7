import { useQuery } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { QueryScreen } from '../../../shared/components/QueryScreen';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { createQuery } from '../../../shared/infrastructure/query/queryKeys';
import type { ScreenProps } from '../../../shared/navigation/types';
import { PriceItemPickerSheet } from '../../../shared/pickers/prices/PriceItemPickerSheet';
import { FilterChips } from '../../../shared/ui/FilterChips';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { SectionLabel } from '../../../shared/ui/SectionLabel';
import { NoItemsCard } from '../components/NoItemsCard';
import { TemplateForm } from '../components/TemplateForm';
import { TemplateLineRow } from '../components/TemplateLineRow';
import { TemplateLineSheet } from '../components/TemplateLineSheet';
import {
  createLine,
  LINE_SCOPES,
  type BudgetTemplate,
  type EditedLine,
  type LineScope,
} from '../domain/budgetTemplates';
import { useBudgetTemplateEditor } from '../hooks/useBudgetTemplateEditor';
import { useScopeLabel } from '../hooks/useScopeLabel';
import { useCatalogText } from '../locales';

export function BudgetTemplateFormScreen({
  route: { params },
}: ScreenProps<'BudgetTemplateForm'>) {
  return params ? (
    <ExistingBudgetTemplate templateId={params.templateId} />
  ) : (
    <BudgetTemplateForm />
  );
}

function ExistingBudgetTemplate({ templateId }: { templateId: string }) {
  const t = useCatalogText();
  const query = useQuery(
    createQuery('/budget-templates/{template_id}', {
      path: { template_id: templateId },
    }),
  );
  return (
    <QueryScreen query={query} title={t('budgets.formTitle')}>
      {template => <BudgetTemplateForm template={template} />}
    </QueryScreen>
  );
}

function BudgetTemplateForm({ template }: { template?: BudgetTemplate }) {
  const t = useCatalogText();
  const getScopeLabel = useScopeLabel();
  const editor = useBudgetTemplateEditor(template);
  const picker = useDisclosure();
  const [scope, setScope] = useState<LineScope>('living');
  const [openLine, setOpenLine] = useState<EditedLine>();
  const listLines = (lineScope: LineScope) =>
    editor.items.filter(line => line.scope === lineScope);
  const lines = listLines(scope);

  return (
    <TemplateForm
      editor={editor}
      title={t('budgets.formTitle')}
      subtitle={t('budgets.count', { count: editor.items.length })}
    >
      <FilterChips
        accessibilityLabel={t('budgets.scopes')}
        options={LINE_SCOPES.map(value => ({
          value,
          label: getScopeLabel(value),
          count: listLines(value).length,
        }))}
        value={scope}
        onChange={setScope}
      />
      <SectionLabel
        title={t(
          scope === 'home' ? 'budgets.homeSection' : 'budgets.roomSection',
        )}
        action={{ icon: Plus, label: t('budgets.add'), onPress: picker.open }}
      />
      {lines.length === 0 ? (
        <NoItemsCard message={t('budgets.none')} />
      ) : (
        <RowGroup>
          {lines.map(line => (
            <TemplateLineRow
              key={line.id}
              line={line}
              onPress={() => setOpenLine(line)}
            />
          ))}
        </RowGroup>
      )}
      <PriceItemPickerSheet
        {...picker.props}
        subtitle={getScopeLabel(scope)}
        onPick={priceItems =>
          editor.setItems([
            ...editor.items,
            ...priceItems.map(item => createLine(item, scope)),
          ])
        }
      />
      {openLine && (
        <TemplateLineSheet
          line={openLine}
          onSave={editor.putItem}
          onRemove={() => editor.removeItem(openLine.id)}
          onClose={() => setOpenLine(undefined)}
        />
      )}
    </TemplateForm>
  );
}
