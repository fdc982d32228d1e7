import { useQuery } from '@tanstack/react-query';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import { useErrorToast } from '../../../shared/errors/useErrorToast';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { useSession } from '../../../shared/infrastructure/session/useSession';
import { getBudgetTemplatesQuery } from '../../../shared/queries/catalog';
import { ActionSheet } from '../../../shared/ui/ActionSheet';
import { useToast } from '../../../shared/ui/useToast';
import { useBudgetText } from '../locales';

/** `chooseTemplate` applies the company's only budget template, or asks which. Render `templateSheet`. */
export function useTemplateChoice(
  applyTemplate: (templateId: string) => Promise<unknown>,
) {
  const t = useBudgetText();
  const showToast = useToast();
  const showError = useErrorToast();
  const sheet = useDisclosure();
  const { queryClient } = useSession();
  // `chooseTemplate` fetches them.
  const templates =
    useQuery({ ...getBudgetTemplatesQuery(), enabled: false }).data?.items ??
    [];

  async function chooseTemplate() {
    const { items } = await queryClient.fetchQuery(getBudgetTemplatesQuery());
    if (items.length === 0) {
      showToast({ message: t('add.noTemplate'), tone: 'warning' });
    } else if (items.length === 1) {
      await applyTemplate(items[0].id);
    } else {
      sheet.open();
    }
  }

  const templateSheet = (
    <ActionSheet
      {...sheet.props}
      title={t('add.chooseTemplate')}
      actions={templates.map(template => ({
        icon: LayoutTemplate,
        label: template.name,
        description: t('lineCount', { count: template.lines.length }),
        onPress: () => applyTemplate(template.id).catch(showError),
      }))}
    />
  );
  return {
    chooseTemplate: () => chooseTemplate().catch(showError),
    templateSheet,
  };
}
