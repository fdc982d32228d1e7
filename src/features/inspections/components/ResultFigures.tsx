import { FigureRow } from '../../../shared/ui/FigureRow';
import type { Answer, ItemResult } from '../domain/checklist';
import { useInspectionText } from '../locales';

/** The number of items with each result. */
export function ResultFigures({
  items,
}: {
  items: readonly Pick<Answer, 'result'>[];
}) {
  const t = useInspectionText();

  function createFigure(result: ItemResult) {
    const value = items.filter(item => item.result === result).length;
    return { label: t(`results.${result}`), value };
  }

  const failures = createFigure('fail');
  return (
    <FigureRow
      isInset
      align="center"
      figures={[
        createFigure('pass'),
        { ...failures, color: failures.value ? 'destructive' : undefined },
        createFigure('na'),
      ]}
    />
  );
}
