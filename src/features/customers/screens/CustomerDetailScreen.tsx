import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ActivityItem } from '../../../shared/activity/ActivityItem';
import { QueryList } from '../../../shared/components/QueryList';
import { QueryScreen } from '../../../shared/components/QueryScreen';
import { SyncStatusBadge } from '../../../shared/infrastructure/sync/SyncStatusBadge';
import { Notice } from '../../../shared/ui/Notice';
import { Screen } from '../../../shared/ui/Screen';
import { SectionLabel } from '../../../shared/ui/SectionLabel';
import { StackHeader } from '../../../shared/ui/StackHeader';
import { CustomerActionTiles } from '../components/CustomerActionTiles';
import { CustomerCard } from '../components/CustomerCard';
import { CustomerMenu } from '../components/CustomerMenu';
import { NextStepFooter } from '../components/NextStepFooter';
import { VisitRows } from '../components/VisitRows';
import type { Customer } from '../domain/customer';
import { useCustomerActions } from '../hooks/useCustomerActions';
import { useCustomerDetail } from '../hooks/useCustomerDetail';
import { useCustomerText } from '../locales';

interface Props {
  customerId: string;
  /** Other features' sections, shown above the timeline. */
  renderSections: (customer: Customer) => ReactNode;
}

export function CustomerDetailScreen({ customerId, renderSections }: Props) {
  const t = useCustomerText();
  const detail = useCustomerDetail(customerId);
  return (
    <QueryScreen query={detail.customerQuery} title={t('detail.title')}>
      {customer => (
        <CustomerDetail customer={customer} detail={detail}>
          {renderSections(customer)}
        </CustomerDetail>
      )}
    </QueryScreen>
  );
}

interface DetailProps {
  customer: Customer;
  detail: ReturnType<typeof useCustomerDetail>;
  children: ReactNode;
}

function CustomerDetail({ customer, detail, children }: DetailProps) {
  const t = useCustomerText();
  const { restoreCustomer } = useCustomerActions(customer);
  const { timeline, visits, nextStep, refresh } = detail;
  const { allowedActions, archivedAt } = customer;
  const restoreAction = {
    label: t('detail.restore'),
    onPress: restoreCustomer,
  };

  return (
    <Screen
      body="list"
      header={
        <StackHeader
          title={t('detail.title')}
          subtitle={t('detail.owner', { name: customer.owner.displayName })}
          actions={<CustomerMenu customer={customer} />}
        />
      }
      footer={
        nextStep && <NextStepFooter customer={customer} step={nextStep} />
      }
    >
      <QueryList
        query={timeline.query}
        items={timeline.entries}
        layout="plain"
        onRefresh={refresh}
        header={
          <View className="gap-3">
            {archivedAt !== null && (
              <Notice
                tone="warning"
                message={t('detail.archived')}
                action={
                  allowedActions.includes('delete') ? restoreAction : undefined
                }
              />
            )}
            <CustomerCard customer={customer} />
            <CustomerActionTiles customer={customer} />
            {visits.length > 0 && (
              <>
                <SectionLabel title={t('detail.visits')} />
                <VisitRows
                  visits={visits}
                  getSubtitle={visit => visit.designer.displayName}
                />
              </>
            )}
            {children}
            <SectionLabel title={t('detail.timeline')} />
          </View>
        }
        renderItem={(entry, index) => (
          <ActivityItem
            entry={entry}
            isLast={index + 1 === timeline.entries.length}
            trailing={
              entry.syncStatus === 'synced' ? undefined : (
                <SyncStatusBadge status={entry.syncStatus} />
              )
            }
          />
        )}
      />
    </Screen>
  );
}
