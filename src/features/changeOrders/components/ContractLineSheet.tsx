import { useState } from 'react';
import {
  QueryFallback,
  type QueryState,
} from '../../../shared/components/QueryFallback';
import { joinDetails } from '../../../shared/domain/text';
import { useCommonText } from '../../../shared/locales';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { ListRow } from '../../../shared/ui/ListRow';
import { PagedList } from '../../../shared/ui/PagedList';
import { SearchField } from '../../../shared/ui/SearchField';
import { Sheet } from '../../../shared/ui/Sheet';
import { formatPricedQuantity } from '../domain/lineText';
import type { ContractLine } from '../domain/types';
import { useChangeOrderText } from '../locales';

interface Props {
  query: QueryState<{ items: ContractLine[] }>;
  onSelect: (contractLine: ContractLine) => void;
  onClose: () => void;
}

/** Picks one of the contract's lines. It is open while it is mounted. */
export function ContractLineSheet({ query, onSelect, onClose }: Props) {
  const t = useChangeOrderText();
  const tCommon = useCommonText();
  const [searchText, setSearchText] = useState('');
  const searchTerm = searchText.trim().toLowerCase();
  const matches = query.data?.items.filter(({ name, groupName, category }) =>
    [name, groupName, category].some(text =>
      text.toLowerCase().includes(searchTerm),
    ),
  );

  return (
    <Sheet
      isOpen
      onClose={onClose}
      body="list"
      title={t('line.revise')}
      header={
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('line.search')}
        />
      }
    >
      <PagedList
        items={matches ?? []}
        getKey={({ id }) => id}
        renderItem={line => (
          <ListRow
            title={line.name}
            subtitle={joinDetails(line.groupName, formatPricedQuantity(line))}
            onPress={() => onSelect(line)}
          />
        )}
        empty={
          matches ? (
            <EmptyState
              isCompact
              illustration="search"
              title={tCommon('noResults.title')}
            />
          ) : (
            <QueryFallback query={query} skeleton="list" />
          )
        }
      />
    </Sheet>
  );
}
