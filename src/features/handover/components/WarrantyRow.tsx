import Droplets from 'lucide-react-native/icons/droplets';
import House from 'lucide-react-native/icons/house';
import { useCompanyDates } from '../../../shared/hooks/useCompanyDates';
import { IconTile } from '../../../shared/ui/IconTile';
import { ListRow } from '../../../shared/ui/ListRow';
import { StatusBadge } from '../../../shared/ui/StatusBadge';
import type { Ticket } from '../domain/tickets';
import { useHandoverText } from '../locales';

const CATEGORY_APPEARANCE = {
  general: { icon: House, tone: 'info' },
  waterproofing: { icon: Droplets, tone: 'teal' },
} as const;

interface Props {
  category: Ticket['category'];
  endDate: string;
}

/** The end date of one of a project's two warranties. */
export function WarrantyRow({ category, endDate }: Props) {
  const t = useHandoverText();
  const { today, formatDate } = useCompanyDates();
  return (
    <ListRow
      leading={<IconTile {...CATEGORY_APPEARANCE[category]} />}
      title={t(`categories.${category}`)}
      subtitle={t('warrantyUntil', { date: formatDate(endDate) })}
      trailing={today > endDate && <StatusBadge label={t('expired')} />}
    />
  );
}
