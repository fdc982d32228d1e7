import { useInfiniteQuery } from '@tanstack/react-query';
import { QueryList } from '../components/QueryList';
import { formatPhone } from '../domain/phones';
import { useSearchText } from '../hooks/useSearchText';
import { getCustomersQuery } from '../queries/customers';
import { Avatar } from '../ui/Avatar';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { SearchField } from '../ui/SearchField';
import { Sheet } from '../ui/Sheet';
import { usePickerText } from './locales';

interface Props {
  onClose: () => void;
  onSelect: (customer: { id: string; name: string }) => unknown;
}

export function CustomerSheet({ onClose, onSelect }: Props) {
  const t = usePickerText();
  const { searchFieldProps, searchText } = useSearchText();
  const query = useInfiniteQuery(getCustomersQuery({ searchText }));
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('customer.title')}
      body="list"
      header={
        <SearchField placeholder={t('customer.search')} {...searchFieldProps} />
      }
    >
      <QueryList
        query={query}
        isFiltered={Boolean(searchText)}
        empty={
          <EmptyState
            isCompact
            illustration="house"
            title={t('customer.empty')}
          />
        }
        renderItem={customer => (
          <ListRow
            leading={<Avatar name={customer.name} />}
            title={customer.name}
            subtitle={customer.address || formatPhone(customer.phone)}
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
