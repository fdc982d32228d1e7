import Signature from 'lucide-react-native/icons/signature';
import { useState } from 'react';
import { Button } from '../../../shared/ui/Button';
import { Notice } from '../../../shared/ui/Notice';
import { Sheet } from '../../../shared/ui/Sheet';
import { SignaturePad } from '../../../shared/ui/SignaturePad';
import type { Stroke } from '../../../shared/ui/SignatureView';
import { Text } from '../../../shared/ui/Text';
import type { InspectionDraft } from '../domain/checklist';
import {
  calculateScore,
  formatScore,
  hasCriticalFailure,
} from '../domain/scores';
import { useInspectionText } from '../locales';
import { ResultFigures } from './ResultFigures';

interface Props {
  isOpen: boolean;
  onClose: () => void;
  draft: InspectionDraft;
  onSignatureChange: (strokes: Stroke[]) => void;
  onSubmit: () => Promise<void>;
}

/** The last look at an inspection, which cannot change once it is submitted. */
export function SubmissionSheet({
  draft: { answers, customerSignature },
  onSignatureChange,
  onSubmit,
  ...sheetProps
}: Props) {
  const t = useInspectionText();
  const [isSigning, setIsSigning] = useState(Boolean(customerSignature));
  return (
    <Sheet
      {...sheetProps}
      title={t('form.scoreTitle', {
        score: formatScore(calculateScore(answers)),
      })}
      footer={<Button label={t('form.submit')} onPress={onSubmit} />}
    >
      <ResultFigures items={answers} />
      {hasCriticalFailure(answers) && (
        <Notice
          tone="destructive"
          title={t('outcomes.notPassed')}
          message={t('criticalFailure')}
        />
      )}
      {isSigning ? (
        <SignaturePad
          label={t('customerSignature')}
          strokes={customerSignature ?? []}
          onChange={onSignatureChange}
        />
      ) : (
        <Button
          variant="secondary"
          icon={Signature}
          label={t('form.addSignature')}
          onPress={() => setIsSigning(true)}
        />
      )}
      <Text variant="metadata" color="muted-foreground">
        {t('form.immutable')}
      </Text>
    </Sheet>
  );
}
