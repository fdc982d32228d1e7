import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import FileBadge from 'lucide-react-native/icons/file-badge';
import { View } from 'react-native';
import { QueryContent } from '../../../shared/components/QueryContent';
import { RECORD_APPEARANCE } from '../../../shared/components/recordAppearance';
import {
  isConstructionFinished,
  type Project,
} from '../../../shared/domain/projects';
import { useErrorText } from '../../../shared/errors/locales';
import { useCompanyDates } from '../../../shared/hooks/useCompanyDates';
import { useOpenDocument } from '../../../shared/hooks/useOpenDocument';
import type { Schemas } from '../../../shared/infrastructure/api/types';
import {
  getHandoversQuery,
  getWarrantyTicketsQuery,
} from '../../../shared/queries/handover';
import { Button } from '../../../shared/ui/Button';
import { Card } from '../../../shared/ui/Card';
import { IconTile } from '../../../shared/ui/IconTile';
import { ListRow } from '../../../shared/ui/ListRow';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { SectionLabel } from '../../../shared/ui/SectionLabel';
import { Text } from '../../../shared/ui/Text';
import { useToast } from '../../../shared/ui/useToast';
import { useHandoverText } from '../locales';
import { WarrantyRow } from './WarrantyRow';
import { WarrantyTickets } from './WarrantyTickets';

/** The handover and warranty of a project. Renders nothing until every stage is done. */
export function HandoverCard({ project }: { project: Project }) {
  return (
    isConstructionFinished(project) && (
      <FinishedProjectCards project={project} />
    )
  );
}

function FinishedProjectCards({ project }: { project: Project }) {
  const handoversQuery = useQuery(getHandoversQuery(project.id));
  const ticketsQuery = useInfiniteQuery(getWarrantyTicketsQuery(project.id));
  return (
    <QueryContent query={handoversQuery}>
      {({ items }) =>
        items.length === 0 ? (
          <PendingHandover project={project} />
        ) : (
          <>
            <SignedHandover handover={items[0]} />
            <WarrantyTickets project={project} query={ticketsQuery} />
          </>
        )
      }
    </QueryContent>
  );
}

function PendingHandover({ project }: { project: Project }) {
  const t = useHandoverText();
  const tError = useErrorText();
  const navigation = useNavigation();
  const showToast = useToast();
  const count = project.status.unresolvedDefectCount;

  function requestHandover() {
    if (count > 0) {
      showToast({
        message: tError('handover_needs_verified_defects'),
        tone: 'warning',
      });
    } else {
      navigation.navigate('HandoverForm', { projectId: project.id });
    }
  }

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile {...RECORD_APPEARANCE[count > 0 ? 'defect' : 'handover']} />
        <View className="flex-1 gap-0.5">
          <Text variant="heading">
            {t(count > 0 ? 'blockedTitle' : 'readyTitle')}
          </Text>
          <Text variant="metadata" color="muted-foreground">
            {count > 0 ? t('unverifiedDefects', { count }) : t('readyMessage')}
          </Text>
        </View>
      </View>
      {count > 0 && (
        <Button
          label={t('viewDefects')}
          onPress={() =>
            navigation.navigate('ProjectDetail', {
              projectId: project.id,
              section: 'inspections',
            })
          }
        />
      )}
      {project.allowedActions.includes('hand_over') && (
        <Button
          variant={count > 0 ? 'secondary' : 'primary'}
          label={t('handOver')}
          onPress={requestHandover}
        />
      )}
    </Card>
  );
}

function SignedHandover({ handover }: { handover: Schemas['Handover'] }) {
  const t = useHandoverText();
  const { formatDate } = useCompanyDates();
  const openDocument = useOpenDocument();

  function openCertificate() {
    return openDocument(t('certificate'), api =>
      api.POST('/handovers/{handover_id}/certificate', {
        params: { path: { handover_id: handover.id } },
      }),
    );
  }

  return (
    <>
      <SectionLabel title={t('sectionTitle')} />
      <RowGroup>
        <ListRow
          leading={<IconTile icon={FileBadge} tone="success" />}
          title={t('certificate')}
          subtitle={t('signedOn', { date: formatDate(handover.handedOverOn) })}
          onPress={openCertificate}
        />
        <WarrantyRow category="general" endDate={handover.warrantyEndsOn} />
        <WarrantyRow
          category="waterproofing"
          endDate={handover.waterproofingWarrantyEndsOn}
        />
      </RowGroup>
    </>
  );
}
