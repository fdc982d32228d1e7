import { useNavigation } from '@react-navigation/native';
import { RECORD_APPEARANCE } from '../../../shared/components/recordAppearance';
import { useCompanyDates } from '../../../shared/hooks/useCompanyDates';
import { IconTile } from '../../../shared/ui/IconTile';
import { ListRow } from '../../../shared/ui/ListRow';
import { RowGroup } from '../../../shared/ui/RowGroup';
import type { Visit } from '../domain/visits';

interface Props {
  visits: readonly Visit[];
  getSubtitle: (visit: Visit) => string;
}

export function VisitRows({ visits, getSubtitle }: Props) {
  const navigation = useNavigation();
  const { formatDateTime } = useCompanyDates();
  return (
    <RowGroup>
      {visits.map(visit => (
        <ListRow
          key={visit.id}
          title={formatDateTime(visit.at)}
          subtitle={getSubtitle(visit)}
          leading={<IconTile {...RECORD_APPEARANCE.appointment} />}
          onPress={() =>
            navigation.navigate('VisitDetail', { appointmentId: visit.id })
          }
        />
      ))}
    </RowGroup>
  );
}
