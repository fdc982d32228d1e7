import { useInfiniteQuery } from '@tanstack/react-query';
import { QueryList } from '../../../shared/components/QueryList';
import { formatPhone } from '../../../shared/domain/phones';
import { useSearchText } from '../../../shared/hooks/useSearchText';
import { getCustomersQuery } from '../../../shared/queries/customers';
import { Avatar } from '../../../shared/ui/Avatar';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { ListRow } from '../../../shared/ui/ListRow';
import { SearchField } from '../../../shared/ui/SearchField';
import { Sheet } from '../../../shared/ui/Sheet';
import { useSyncScreenText } from '../locales';

interface Props {
  onClose: () => void;
  onSelect: (customer: { id: string; name: string }) => void;
}

export function CustomerSheet({ onClose, onSelect }: Props) {
  const t = useSyncScreenText();
  const { searchFieldProps, searchText } = useSearchText();
  const query = useInfiniteQuery(getCustomersQuery({ searchText }));
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('choose.customer')}
      body="list"
      header={
        <SearchField placeholder={t('choose.search')} {...searchFieldProps} />
      }
    >
      <QueryList
        query={query}
        isFiltered={Boolean(searchText)}
        empty={
          <EmptyState
            isCompact
            illustration="house"
            title={t('choose.noCustomers')}
          />
        }
        renderItem={customer => (
          <ListRow
            leading={<Avatar name={customer.name} />}
            title={customer.name}
            subtitle={formatPhone(customer.phone)}
            onPress={() => {
              onClose();
              onSelect(customer);
            }}
          />
        )}
      />
    </Sheet>
  );
}
