import { formatMoney } from '../domain/decimals';
import { joinDetails } from '../domain/text';
import { useCompanyDates } from '../hooks/useCompanyDates';
import type { Schemas } from '../infrastructure/api/types';
import { useCommonText } from '../locales';
import { useActivityText } from './locales';

export type ActivityEntry = Schemas['ActivityEntry'];

/** Returns the title of a history entry and the line that identifies its record. */
export function useActivityDescription(entry: ActivityEntry) {
  const t = useActivityText();
  const tCommon = useCommonText();
  const { formatDate, formatTime } = useCompanyDates();
  const { refKind, verb, newStatus, subject, amount, scheduledAt } = entry;

  // The server types `newStatus` and `changedFields` as plain strings.
  function getTitle(): string {
    if (refKind === 'follow_up') {
      return t('followUp');
    }
    if (refKind === 'appointment' && verb === 'created') {
      return t('visitBooked');
    }
    if (refKind === 'user' && verb === 'archived') {
      return t('userDeactivated');
    }
    if (refKind === 'customer' && newStatus) {
      return t('statusChanged', {
        status: tCommon(`customerStatuses.${newStatus as 'new'}`),
      });
    }
    if (refKind === 'project' && newStatus) {
      return t('stageChanged', {
        stage: tCommon(`projectStages.${newStatus as 'design'}`),
      });
    }
    return t('title', {
      kind: t(`kinds.${refKind}`),
      verb: t(`verbs.${verb}`),
    });
  }

  const fieldNames = new Set(
    entry.changedFields.map(field =>
      t([`fields.${field as 'other'}`, 'fields.other']),
    ),
  );
  return {
    title: getTitle(),
    details: joinDetails(
      scheduledAt
        ? t('visitDetails', {
            date: formatDate(scheduledAt),
            time: formatTime(scheduledAt),
            designer: subject,
          })
        : subject,
      amount && formatMoney(amount),
      fieldNames.size > 0 &&
        t('changedFields', {
          fields: [...fieldNames].join(t('listSeparator')),
        }),
    ),
  };
}
