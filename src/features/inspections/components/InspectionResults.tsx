import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { joinDetails } from '../../../shared/domain/text';
import { Icon } from '../../../shared/ui/Icon';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { SectionLabel } from '../../../shared/ui/SectionLabel';
import { SignatureView } from '../../../shared/ui/SignatureView';
import { Text } from '../../../shared/ui/Text';
import type { InspectionBody } from '../domain/checklist';
import type { Inspection } from '../domain/inspections';
import { useInspectionText } from '../locales';
import { FailureRow } from './DefectRow';

const RESULT_ICONS = {
  pass: { icon: Check, color: 'success' },
  fail: { icon: X, color: 'destructive' },
  na: { icon: Minus, color: 'muted-foreground' },
} as const;

interface Props extends Pick<InspectionBody, 'results' | 'customerSignature'> {
  /** Empty until the inspection reaches the server. */
  defects: Inspection['defects'];
}

export function InspectionResults({
  results,
  defects,
  customerSignature,
}: Props) {
  const t = useInspectionText();
  const failures = results.filter(item => item.result === 'fail');
  return (
    <>
      {failures.length > 0 && (
        <>
          <SectionLabel title={t('list.sections.defects')} />
          <RowGroup>
            {failures.map(failure => {
              const defect = defects.find(
                ({ itemId }) => itemId === failure.itemId,
              );
              return (
                <FailureRow
                  key={failure.itemId}
                  title={failure.text}
                  subtitle={failure.note}
                  photo={failure.photo}
                  annotation={failure.annotation}
                  defect={defect}
                />
              );
            })}
          </RowGroup>
        </>
      )}
      <SectionLabel title={t('setup.checklist')} />
      <RowGroup>
        {results.map(item => (
          <ResultRow key={item.itemId} item={item} />
        ))}
      </RowGroup>
      {customerSignature && (
        <>
          <SectionLabel title={t('customerSignature')} />
          <SignatureView strokes={customerSignature} />
        </>
      )}
    </>
  );
}

/** Unlike a ListRow, it never truncates the item's text. */
function ResultRow({ item }: { item: InspectionBody['results'][number] }) {
  const t = useInspectionText();
  return (
    <View className="flex-row items-center gap-3 px-4 py-3">
      <Icon {...RESULT_ICONS[item.result]} />
      <View className="flex-1 gap-0.5">
        <Text weight="medium">{item.text}</Text>
        <Text variant="metadata" color="muted-foreground">
          {joinDetails(
            t(`results.${item.result}`),
            item.isCritical && t('critical'),
          )}
        </Text>
      </View>
      <Text variant="metadata" color="muted-foreground" isTabular>
        ×{item.weight}
      </Text>
    </View>
  );
}
