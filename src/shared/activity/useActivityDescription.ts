import Flag from 'lucide-react-native/icons/flag';
import { RECORD_APPEARANCE } from '../components/recordAppearance';
import {
  CUSTOMER_STATUS_TONES,
  PROJECT_STAGE_TONES,
} from '../components/statusBadges';
import { formatMoney } from '../domain/decimals';
import { joinDetails } from '../domain/text';
import { useCompanyDates } from '../hooks/useCompanyDates';
import type { Schemas } from '../infrastructure/api/types';
import { useCommonText } from '../locales';
import { useActivityText } from './locales';
import type { en } from './locales/en';

export type ActivityEntry = Schemas['ActivityEntry'];

/** Returns the icon, tone and title of a history entry, and the line that identifies its record. */
export function useActivityDescription(entry: ActivityEntry) {
  const t = useActivityText();
  const tCommon = useCommonText();
  const { formatDate, formatTime } = useCompanyDates();
  const { refKind, verb, newStatus, subject, amount, scheduledAt } = entry;

  // The API types `newStatus` and `changedFields` as plain strings.
  const customerStatus =
    refKind === 'customer' &&
    (newStatus as Schemas['Customer']['status'] | null);
  const projectStage =
    refKind === 'project' && (newStatus as Schemas['Project']['stage'] | null);
  const changedFields = entry.changedFields as (keyof typeof en.fields)[];

  function getAppearance() {
    if (customerStatus) {
      return { icon: Flag, tone: CUSTOMER_STATUS_TONES[customerStatus] };
    }
    if (projectStage) {
      return { icon: Flag, tone: PROJECT_STAGE_TONES[projectStage] };
    }
    return RECORD_APPEARANCE[refKind];
  }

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
    if (customerStatus) {
      return t('statusChanged', {
        status: tCommon(`customerStatuses.${customerStatus}`),
      });
    }
    if (projectStage) {
      return t('stageChanged', {
        stage: tCommon(`projectStages.${projectStage}`),
      });
    }
    return t('title', {
      kind: t(`kinds.${refKind}`),
      verb: t(`verbs.${verb}`),
    });
  }

  const fieldNames = new Set(
    changedFields.map(field => t([`fields.${field}`, 'fields.other'])),
  );
  return {
    appearance: getAppearance(),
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
