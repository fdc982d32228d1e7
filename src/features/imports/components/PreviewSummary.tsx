import { View } from 'react-native';
import { formatMoney } from '../../../shared/domain/decimals';
import type { Schemas } from '../../../shared/infrastructure/api/types';
import { Card } from '../../../shared/ui/Card';
import type { FigureProps } from '../../../shared/ui/Figure';
import { FigureRow } from '../../../shared/ui/FigureRow';
import { KeyValueRow } from '../../../shared/ui/KeyValueRow';
import { Notice } from '../../../shared/ui/Notice';
import type { TargetName } from '../domain/targets';
import { useImportText } from '../locales';

interface Props {
  target: TargetName;
  preview: Schemas['ImportPreview'];
}

export function PreviewSummary({ target, preview }: Props) {
  const t = useImportText();
  const { budget, issues } = preview;
  const figures: FigureProps[] = [
    {
      value: preview.createdCount,
      label: t(budget ? 'preview.lines' : 'preview.created'),
    },
  ];
  if (budget) {
    figures.push({ value: budget.roomCount, label: t('preview.rooms') });
  }
  if (target === 'prices') {
    figures.push(
      { value: preview.updatedCount, label: t('preview.updated') },
      { value: preview.unchangedCount, label: t('preview.unchanged') },
    );
  }
  figures.push({
    value: issues.length,
    label: t('preview.skipped'),
    color: issues.length > 0 ? 'warning' : undefined,
  });

  return (
    <>
      <Card className="gap-3">
        <FigureRow figures={figures} />
        {budget && (
          <View className="gap-1.5 border-t border-border pt-3">
            <KeyValueRow
              variant="plain"
              label={t('preview.subtotal')}
              value={formatMoney(budget.subtotal)}
            />
            <KeyValueRow
              variant="plain"
              label={t('preview.total')}
              value={formatMoney(budget.total)}
            />
          </View>
        )}
      </Card>
      {budget?.differingDirectCost && (
        <Notice
          tone="warning"
          title={t('preview.directCostTitle')}
          message={t('preview.directCost', {
            sheetAmount: formatMoney(budget.differingDirectCost),
            subtotal: formatMoney(budget.subtotal),
          })}
        />
      )}
    </>
  );
}
