import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { QueryContent } from '../../../shared/components/QueryContent';
import { formatMoney } from '../../../shared/domain/decimals';
import type { Schemas } from '../../../shared/infrastructure/api/types';
import { getBudgetsQuery } from '../../../shared/queries/budgets';
import {
  findCurrentVersion,
  isEditableDraft,
} from '../../../shared/review/reviewable';
import { VersionList } from '../../../shared/review/VersionList';
import { Button } from '../../../shared/ui/Button';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { SectionLabel } from '../../../shared/ui/SectionLabel';
import type { BudgetSummary } from '../domain/budget';
import { useBudgetText } from '../locales';
import { BudgetCard } from './BudgetCard';
import { DocumentTiles } from './DocumentTiles';
import { FirstBudgetPrompt } from './FirstBudgetPrompt';
import { UnsavedEditsNotice } from './UnsavedEditsNotice';

export function BudgetSection({ project }: { project: Schemas['Project'] }) {
  const t = useBudgetText();
  const query = useQuery(getBudgetsQuery(project.id));
  const canCreate =
    project.allowedActions.includes('edit_budgets') &&
    project.stage !== 'cancelled';

  function renderVersions({ items }: { items: BudgetSummary[] }) {
    if (items.length > 0) {
      return <BudgetVersions versions={items} />;
    }
    return canCreate ? (
      <FirstBudgetPrompt projectId={project.id} />
    ) : (
      <EmptyState
        illustration="money"
        title={t('section.empty')}
        message={t('section.emptyForReader')}
      />
    );
  }

  return (
    <QueryContent query={query} skeleton="detail">
      {renderVersions}
    </QueryContent>
  );
}

/** Features the current version or, until one is approved, the newest. */
function BudgetVersions({ versions }: { versions: BudgetSummary[] }) {
  const t = useBudgetText();
  const navigation = useNavigation();
  const featuredVersion = findCurrentVersion(versions) ?? versions[0];
  const draft = versions.find(isEditableDraft);
  const openBudget = ({ id }: BudgetSummary) =>
    navigation.navigate('BudgetEditor', { budgetId: id });
  return (
    <>
      {versions.map(version => (
        <UnsavedEditsNotice key={version.id} budget={version} />
      ))}
      <BudgetCard
        budget={featuredVersion}
        onPress={() => openBudget(featuredVersion)}
      />
      {featuredVersion.lineCount > 0 && (
        <DocumentTiles budget={featuredVersion} />
      )}
      {draft && (
        <Button
          label={t('section.continueDraft', { version: draft.version })}
          onPress={() => openBudget(draft)}
        />
      )}
      <SectionLabel title={t('section.versions')} />
      <VersionList
        versions={versions}
        getTitle={({ version }) => t('editor.title', { version })}
        getDetail={version => formatMoney(version.amountPayable)}
        onOpen={openBudget}
      />
    </>
  );
}
