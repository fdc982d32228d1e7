import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { QueryList } from '../../../shared/components/QueryList';
import { useMembership } from '../../../shared/infrastructure/session/useSession';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { IconButton } from '../../../shared/ui/IconButton';
import { Screen } from '../../../shared/ui/Screen';
import { SearchField } from '../../../shared/ui/SearchField';
import { TabHeader } from '../../../shared/ui/TabHeader';
import { ProjectListCard } from '../components/ProjectListCard';
import { ProjectFilterChips } from '../components/ProjectFilterChips';
import { useProjectList } from '../hooks/useProjectList';
import { useProjectText } from '../locales';

export function ProjectListScreen() {
  const t = useProjectText();
  const { company } = useMembership();
  const list = useProjectList();
  const { activeCount, hasNoProjects, isSearchOpen } = list;

  return (
    <Screen
      body="list"
      header={
        <>
          <TabHeader
            title={t('list.title')}
            subtitle={
              activeCount
                ? t('list.activeCount', { count: activeCount })
                : company.name
            }
            trailing={
              !hasNoProjects && (
                <IconButton
                  icon={isSearchOpen ? X : Search}
                  label={t(
                    isSearchOpen ? 'list.closeSearch' : 'list.openSearch',
                  )}
                  onPress={list.toggleSearch}
                  className="-mr-2.5"
                />
              )
            }
          />
          {!hasNoProjects && (
            <View className="gap-1 pb-1">
              {isSearchOpen && (
                <SearchField
                  autoFocus
                  placeholder={t('list.search')}
                  className="px-5"
                  {...list.searchFieldProps}
                />
              )}
              <ProjectFilterChips
                filter={list.filter}
                onChange={list.setFilter}
              />
            </View>
          )}
        </>
      }
    >
      <QueryList
        query={list.query}
        items={list.projects}
        layout="cards"
        isFiltered={list.isFiltered}
        onRefresh={list.refresh}
        getItemType={project => project.stage}
        renderItem={project => <ProjectListCard project={project} />}
        empty={
          list.filter.isMine ? (
            <NoOwnProjects
              onShowAll={() => list.setFilter({ isMine: false })}
            />
          ) : (
            <NoProjects />
          )
        }
      />
    </Screen>
  );
}

function NoOwnProjects({ onShowAll }: { onShowAll: () => void }) {
  const t = useProjectText();
  return (
    <EmptyState
      illustration="house"
      title={t('list.emptyMineTitle')}
      message={t('list.emptyMineMessage')}
      actions={[{ label: t('list.showAll'), onPress: onShowAll }]}
    />
  );
}

function NoProjects() {
  const t = useProjectText();
  const navigation = useNavigation();
  const hasCustomersTab = useMembership().tabs.includes('customers');
  return (
    <EmptyState
      illustration="house"
      title={t('list.emptyTitle')}
      message={t('list.emptyMessage')}
      actions={[
        hasCustomersTab && {
          label: t('list.openCustomers'),
          onPress: () => navigation.navigate('Tabs', { screen: 'customers' }),
        },
      ]}
    />
  );
}
