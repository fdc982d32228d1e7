import { useQuery } from '@tanstack/react-query';
import { Fragment } from 'react';
import { QueryScreen } from '../../../shared/components/QueryScreen';
import { useMembership } from '../../../shared/infrastructure/session/useSession';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { Screen } from '../../../shared/ui/Screen';
import { SectionLabel } from '../../../shared/ui/SectionLabel';
import { StackHeader } from '../../../shared/ui/StackHeader';
import { SwitchRow } from '../../../shared/ui/SwitchRow';
import { DigestSetting } from '../components/DigestSetting';
import { PermissionNotice } from '../components/PermissionNotice';
import { listKindGroups } from '../domain/kindGroups';
import {
  SETTINGS_QUERY,
  type NotificationKind,
  type NotificationSettings,
} from '../domain/notifications';
import { useKindSetting } from '../hooks/useKindSetting';
import { useNotificationText } from '../locales';

export function NotificationSettingsScreen() {
  const t = useNotificationText();
  const { roles } = useMembership().user;
  const query = useQuery(SETTINGS_QUERY);
  return (
    <QueryScreen query={query} title={t('settings.title')} skeleton="list">
      {settings => (
        <Screen header={<StackHeader title={t('settings.title')} />}>
          <PermissionNotice />
          {settings.isDigestAvailable && (
            <DigestSetting currentEmail={settings.digestEmail} />
          )}
          {listKindGroups(roles).map(({ name, kinds }) => (
            <Fragment key={name}>
              <SectionLabel title={t(`groups.${name}`)} />
              <RowGroup>
                {kinds.map(kind => (
                  <KindSwitch key={kind} kind={kind} settings={settings} />
                ))}
              </RowGroup>
            </Fragment>
          ))}
        </Screen>
      )}
    </QueryScreen>
  );
}

function KindSwitch({
  kind,
  settings,
}: {
  kind: NotificationKind;
  settings: NotificationSettings;
}) {
  const t = useNotificationText();
  const switchProps = useKindSetting(kind, settings);
  return <SwitchRow title={t(`kinds.${kind}`)} {...switchProps} />;
}
