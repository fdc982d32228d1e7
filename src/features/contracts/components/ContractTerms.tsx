import Big from 'big.js';
import { View } from 'react-native';
import {
  formatMoney,
  formatMoneyChange,
  formatRate,
} from '../../../shared/domain/decimals';
import { joinDetails } from '../../../shared/domain/text';
import { useCompanyDates } from '../../../shared/hooks/useCompanyDates';
import { useCommonText } from '../../../shared/locales';
import { isZero } from '../../../shared/money/amounts';
import type { Ledger } from '../../../shared/money/types';
import { Avatar } from '../../../shared/ui/Avatar';
import { Card } from '../../../shared/ui/Card';
import { Figure } from '../../../shared/ui/Figure';
import { FigureRow } from '../../../shared/ui/FigureRow';
import { KeyValueRow } from '../../../shared/ui/KeyValueRow';
import { ListRow } from '../../../shared/ui/ListRow';
import { RowGroup } from '../../../shared/ui/RowGroup';
import type { Contract } from '../domain/types';
import { useContractText } from '../locales';
import { ContractBadge } from './badges';

interface Props {
  contract: Contract;
  /** The project's ledger, once it has loaded and only if `contract` is its current one. */
  ledger?: Ledger;
}

export function ContractTerms({ contract, ledger }: Props) {
  const t = useContractText();
  const tCommon = useCommonText();
  const { formatDate } = useCompanyDates();
  const { amount, budgetVersion, discount, durationDays } = contract;
  const areChangesUnknown = contract.state === 'signed' && !ledger;
  const changeAmount = ledger?.changeAmount ?? '0';
  const addedDays = ledger?.addedDays ?? 0;
  return (
    <>
      <Card className="gap-3">
        <View className="flex-row flex-wrap-reverse items-end justify-between gap-x-3 gap-y-1">
          <Figure
            size="large"
            labelPosition="above"
            label={t(
              areChangesUnknown
                ? 'contract.originalAmount'
                : 'summary.contractAmount',
            )}
            value={formatMoney(new Big(amount).plus(changeAmount))}
          />
          <ContractBadge state={contract.state} />
        </View>
        {!isZero(changeAmount) && (
          <View className="gap-1">
            <KeyValueRow
              variant="compact"
              label={t('contract.originalAmount')}
              value={formatMoney(amount)}
            />
            <KeyValueRow
              variant="compact"
              label={t('contract.changeOrders')}
              value={formatMoneyChange(changeAmount)}
            />
          </View>
        )}
        <FigureRow
          isInset
          size="small"
          figures={[
            {
              label: t('contract.signingDate'),
              value: formatDate(contract.signingDate),
            },
            {
              label: t('contract.completionDate'),
              value: formatDate(
                ledger?.completionDate ?? contract.originalCompletionDate,
              ),
            },
          ]}
        />
      </Card>
      <RowGroup>
        <ListRow
          leading={<Avatar name={contract.customerName} />}
          title={contract.customerName}
          subtitle={t('contract.customer')}
        />
        <KeyValueRow
          label={t('contract.basis')}
          value={
            budgetVersion
              ? t('contract.budget', { version: budgetVersion })
              : t('contract.onPaper')
          }
        />
        <KeyValueRow
          label={t('contract.duration')}
          value={joinDetails(
            tCommon('dayCount', { count: durationDays }),
            addedDays > 0 &&
              t('changeOrder.addedDayCount', { count: addedDays }),
          )}
        />
        <KeyValueRow
          label={t('contract.rates')}
          value={`${formatRate(contract.feeRate)} / ${formatRate(
            contract.taxRate,
          )}`}
        />
        {!isZero(discount) && (
          <KeyValueRow
            label={t('contract.discount')}
            value={formatMoney(discount)}
          />
        )}
      </RowGroup>
    </>
  );
}
