import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { View } from 'react-native';
import { useIsNarrow } from '../../../shared/hooks/useIsNarrow';
import { Card } from '../../../shared/ui/Card';
import { SegmentedControl } from '../../../shared/ui/SegmentedControl';
import { StatusBadge } from '../../../shared/ui/StatusBadge';
import { Text } from '../../../shared/ui/Text';
import type { Answer } from '../domain/checklist';
import type { UpdateAnswer } from '../hooks/useChecklist';
import { useInspectionText } from '../locales';
import { CriticalBadge } from './badges';
import { FailureFields } from './FailureFields';

const RESULT_OPTIONS = [
  { value: 'pass', icon: Check, tone: 'success' },
  { value: 'fail', icon: X, tone: 'destructive' },
  { value: 'na', icon: undefined, tone: 'neutral' },
] as const;

interface Props {
  answer: Answer;
  index: number;
  isFlagged: boolean;
  onChange: UpdateAnswer;
  /** Receives `index` when the note gains focus, and null when it loses it. */
  onNoteFocus: (index: number | null) => void;
}

function getOutlineTone({ result }: Answer, isFlagged: boolean) {
  if (result === 'fail') {
    return 'destructive';
  }
  return isFlagged && result === null ? 'info' : undefined;
}

export const AnswerCard = memo(function AnswerCardView({
  answer,
  index,
  isFlagged,
  onChange,
  onNoteFocus,
}: Props) {
  const t = useInspectionText();
  const isNarrow = useIsNarrow();
  return (
    <Card outlineTone={getOutlineTone(answer, isFlagged)} className="gap-3">
      <View className="flex-row items-start gap-3">
        <View className="flex-1 items-start gap-1.5">
          <Text weight="semibold">{answer.text}</Text>
          {answer.isCritical && <CriticalBadge />}
        </View>
        <StatusBadge label={`×${answer.weight}`} />
      </View>
      <SegmentedControl
        accessibilityLabel={answer.text}
        options={RESULT_OPTIONS.map(option => ({
          ...option,
          icon: isNarrow ? undefined : option.icon,
          label: t(`results.${option.value}`),
        }))}
        value={answer.result}
        onChange={result => onChange(answer.itemId, { result })}
      />
      {answer.result === 'fail' && (
        <FailureFields
          // The list recycles this card, and the fields hold the state of their sheets.
          key={answer.itemId}
          answer={answer}
          isFlagged={isFlagged}
          onChange={changes => onChange(answer.itemId, changes)}
          onNoteFocusChange={hasFocus => onNoteFocus(hasFocus ? index : null)}
        />
      )}
    </Card>
  );
});
