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
import { Card } from '../../../shared/ui/Card';
import { Figure } from '../../../shared/ui/Figure';
import { FigureRow } from '../../../shared/ui/FigureRow';
import { KeyValueRow } from '../../../shared/ui/KeyValueRow';
import { RowGroup } from '../../../shared/ui/RowGroup';
import type { Contract } from '../domain/types';
import { useContractText } from '../locales';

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
  const addedDays = ledger?.addedDays ?? 0;
  return (
    <>
      <Card className="gap-2">
        <Figure
          size="large"
          labelPosition="above"
          label={
            budgetVersion
              ? t('contract.fromBudget', { version: budgetVersion })
              : t('contract.onPaper')
          }
          value={formatMoney(amount)}
        />
        {ledger?.contractAmount && !isZero(ledger.changeAmount) && (
          <>
            <KeyValueRow
              variant="plain"
              label={t('contract.changeOrders')}
              value={formatMoneyChange(ledger.changeAmount)}
            />
            <KeyValueRow
              variant="plain"
              label={t('summary.contractAmount')}
              value={formatMoney(ledger.contractAmount)}
            />
          </>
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
              align: 'end',
            },
          ]}
        />
      </Card>
      <RowGroup>
        <KeyValueRow
          label={t('contract.customer')}
          value={contract.customerName}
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
