import { View } from 'react-native';
import { QueryList } from '../../../shared/components/QueryList';
import { joinDetails } from '../../../shared/domain/text';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { useCommonText } from '../../../shared/locales';
import { Avatar } from '../../../shared/ui/Avatar';
import { Button } from '../../../shared/ui/Button';
import { CheckboxRow } from '../../../shared/ui/CheckboxRow';
import { FooterBar } from '../../../shared/ui/FooterBar';
import { toggleValue } from '../../../shared/ui/Option';
import { Screen } from '../../../shared/ui/Screen';
import { SearchField } from '../../../shared/ui/SearchField';
import { SectionLabel } from '../../../shared/ui/SectionLabel';
import { SelectField } from '../../../shared/ui/SelectField';
import { SelectSheet } from '../../../shared/ui/SelectSheet';
import { StackHeader } from '../../../shared/ui/StackHeader';
import { useReassignment } from '../hooks/useReassignment';
import { useCustomerText } from '../locales';

export function ReassignmentScreen() {
  const t = useCustomerText();
  const tCommon = useCommonText();
  const reassignment = useReassignment();
  const ownerSheet = useDisclosure();
  const { query, selectedIds, setSelectedIds } = reassignment;
  const ownerOptions = reassignment.ownerOptions.map(option => ({
    ...option,
    leading: <Avatar name={option.label} />,
  }));
  const hasSelection = selectedIds.length > 0;
  const selectionAction = hasSelection
    ? { label: t('reassignment.clear'), onPress: () => setSelectedIds([]) }
    : {
        label: t('reassignment.selectAll'),
        onPress: () => setSelectedIds(query.data?.map(({ id }) => id) ?? []),
      };

  return (
    <Screen
      body="list"
      header={
        <>
          <StackHeader title={t('reassignment.title')} />
          <View className="gap-3 px-5 pb-2">
            <SelectField
              label={t('reassignment.from')}
              placeholder={t('reassignment.anyOwner')}
              options={ownerOptions}
              value={reassignment.currentOwnerId}
              onChange={reassignment.setCurrentOwnerId}
              onClear={() => reassignment.setCurrentOwnerId(null)}
            />
            <SearchField
              placeholder={t('list.search')}
              {...reassignment.searchFieldProps}
            />
            <SectionLabel
              title={t('reassignment.selectedCount', {
                count: selectedIds.length,
              })}
              action={selectionAction}
            />
          </View>
        </>
      }
      footer={
        <FooterBar>
          <Button
            label={t('reassignment.submit')}
            isDisabled={!hasSelection}
            onPress={ownerSheet.open}
          />
        </FooterBar>
      }
    >
      <QueryList
        query={query}
        layout="grouped"
        isFiltered
        renderItem={({ id, name, status, address }) => (
          <CheckboxRow
            title={name}
            subtitle={joinDetails(
              tCommon(`customerStatuses.${status}`),
              address,
            )}
            leading={<Avatar name={name} />}
            value={selectedIds.includes(id)}
            onChange={() => setSelectedIds(toggleValue(selectedIds, id))}
          />
        )}
      />
      <SelectSheet
        {...ownerSheet.props}
        title={t('reassignment.to')}
        options={ownerOptions}
        value={null}
        onChange={reassignment.reassignTo}
      />
    </Screen>
  );
}
