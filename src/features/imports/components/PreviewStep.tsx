import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import type { Schemas } from '../../../shared/infrastructure/api/types';
import { Button } from '../../../shared/ui/Button';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { FooterBar } from '../../../shared/ui/FooterBar';
import { Notice } from '../../../shared/ui/Notice';
import { PagedList } from '../../../shared/ui/PagedList';
import { Screen } from '../../../shared/ui/Screen';
import { SegmentedControl } from '../../../shared/ui/SegmentedControl';
import { Text } from '../../../shared/ui/Text';
import type { TargetName } from '../domain/targets';
import { useImportText } from '../locales';
import { IssueRow } from './IssueRow';
import { PreviewRow } from './PreviewRow';
import { PreviewSummary } from './PreviewSummary';
import { StepHeader } from './StepHeader';

type Entry = Schemas['ImportRow'] | Schemas['ImportIssue'];

interface Props {
  target: TargetName;
  preview: Schemas['ImportPreview'];
  onConfirm: () => unknown;
  onCheckColumns: () => void;
  onClose: () => void;
}

export function PreviewStep({
  target,
  preview,
  onConfirm,
  onCheckColumns,
  onClose,
}: Props) {
  const t = useImportText();
  const { rows, issues } = preview;
  // Skipped rows come first, so that the user sees them before confirming.
  const [view, setView] = useState(issues.length > 0 ? 'issues' : 'rows');
  const changedCount = preview.createdCount + preview.updatedCount;
  const hiddenCount = changedCount + preview.unchangedCount - rows.length;
  const isUpToDate = changedCount === 0 && rows.length > 0;
  const footnote =
    view === 'issues'
      ? t('preview.skippedHint')
      : hiddenCount > 0 && t('preview.moreRows', { count: hiddenCount });

  function renderButton() {
    if (changedCount > 0) {
      return (
        <Button
          label={t('preview.submit', { count: changedCount })}
          onPress={onConfirm}
        />
      );
    }
    return isUpToDate ? (
      <Button label={t('preview.close')} onPress={onClose} />
    ) : (
      <Button label={t('steps.columns')} onPress={onCheckColumns} />
    );
  }

  return (
    <Screen
      body="list"
      header={<StepHeader target={target} step="preview" />}
      footer={<FooterBar>{renderButton()}</FooterBar>}
    >
      <PagedList<Entry>
        items={view === 'issues' ? issues : rows}
        getKey={entry => String(entry.rowNumber)}
        getItemType={() => view}
        renderItem={entry =>
          'code' in entry ? (
            <IssueRow issue={entry} />
          ) : (
            <PreviewRow row={entry} />
          )
        }
        header={
          <>
            {isUpToDate && (
              <Notice
                tone="success"
                icon={Check}
                message={t('preview.upToDate')}
              />
            )}
            <PreviewSummary target={target} preview={preview} />
            {issues.length > 0 && (
              <SegmentedControl
                options={[
                  { value: 'issues', label: t('preview.skippedRows') },
                  { value: 'rows', label: t('preview.readable') },
                ]}
                value={view}
                onChange={setView}
              />
            )}
          </>
        }
        footer={
          footnote && (
            <Text
              variant="metadata"
              color="muted-foreground"
              className="text-center"
            >
              {footnote}
            </Text>
          )
        }
        empty={
          <EmptyState
            isCompact
            illustration="search"
            title={t('preview.emptyTitle')}
            message={t('preview.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
