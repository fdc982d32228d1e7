import { useCompanyDates } from '../hooks/useCompanyDates';
import type { Schemas } from '../infrastructure/api/types';
import { PhotoGallery } from '../media/PhotoGallery';
import { Card } from '../ui/Card';
import { SectionLabel } from '../ui/SectionLabel';
import { SignatureView } from '../ui/SignatureView';
import { Text } from '../ui/Text';
import { useMoneyText } from './locales';

/** The customer's signature or the signed paper. It renders nothing before signing. */
export function EvidenceCard({
  agreement,
}: {
  agreement: Schemas['Contract' | 'ChangeOrder'];
}) {
  const t = useMoneyText();
  const { formatDateTime } = useCompanyDates();
  const { signedAt, signature, photos, canViewEvidence } = agreement;
  if (!signedAt) {
    return null;
  }
  return (
    <>
      <SectionLabel title={t('signing.signature')} />
      <Card className="gap-3">
        {signature && <SignatureView strokes={signature} />}
        <PhotoGallery photos={photos} />
        {!canViewEvidence && (
          <Text color="muted-foreground">{t('signing.privacy')}</Text>
        )}
        <Text variant="metadata" color="muted-foreground">
          {t('signing.recordedAt', { time: formatDateTime(signedAt) })}
        </Text>
      </Card>
    </>
  );
}
