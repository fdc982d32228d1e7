import { useNavigation } from '@react-navigation/native';
import Ruler from 'lucide-react-native/icons/ruler';
import { useErrorToast } from '../../../shared/errors/useErrorToast';
import type { Schemas } from '../../../shared/infrastructure/api/types';
import { EmptyState } from '../../../shared/ui/EmptyState';
import {
  useBudgetCreation,
  type DraftContent,
} from '../hooks/useBudgetCreation';
import { useTemplateChoice } from '../hooks/useTemplateChoice';
import { useBudgetText } from '../locales';

export function FirstBudgetPrompt({
  project,
}: {
  project: Schemas['Project'];
}) {
  const t = useBudgetText();
  const navigation = useNavigation();
  const showError = useErrorToast();
  const createDraft = useBudgetCreation(project.id);
  const hasRooms = project.roomNames.length > 0;
  const { chooseTemplate, templateSheet } = useTemplateChoice(templateId =>
    openNewDraft({ templateId }),
  );

  async function openNewDraft(content: DraftContent) {
    const draft = await createDraft(content);
    navigation.navigate('BudgetEditor', { budgetId: draft.id });
  }

  return (
    <>
      <EmptyState
        illustration="money"
        title={t('section.empty')}
        message={t(
          hasRooms ? 'section.emptyForEditor' : 'editor.emptyWithoutRooms',
        )}
        actions={[
          hasRooms && {
            icon: Ruler,
            label: t('add.generate'),
            onPress: chooseTemplate,
          },
          {
            label: t('section.createEmpty'),
            onPress: () => openNewDraft({}).catch(showError),
          },
        ]}
      />
      {templateSheet}
    </>
  );
}
