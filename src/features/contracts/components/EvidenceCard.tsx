import { useCompanyDates } from '../../../shared/hooks/useCompanyDates';
import { PhotoGallery } from '../../../shared/media/PhotoGallery';
import { Card } from '../../../shared/ui/Card';
import { SectionLabel } from '../../../shared/ui/SectionLabel';
import { SignatureView } from '../../../shared/ui/SignatureView';
import { Text } from '../../../shared/ui/Text';
import type { ChangeOrder, Contract } from '../domain/types';
import { useContractText } from '../locales';

/** The customer's signature or the signed paper. It renders nothing before signing. */
export function EvidenceCard({
  agreement,
}: {
  agreement: Contract | ChangeOrder;
}) {
  const t = useContractText();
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
