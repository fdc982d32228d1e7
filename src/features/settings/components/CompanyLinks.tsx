import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useMembership } from '../../../shared/infrastructure/session/useSession';
import { IconTile } from '../../../shared/ui/IconTile';
import { ListRow } from '../../../shared/ui/ListRow';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { SectionLabel } from '../../../shared/ui/SectionLabel';
import { LINK_SECTIONS } from '../domain/links';
import { useSettingsText } from '../locales';

/** The sections of company screens that the user may open. */
export function CompanyLinks() {
  const t = useSettingsText();
  const navigation = useNavigation();
  const { allowedActions } = useMembership();
  return LINK_SECTIONS.map(({ name, tone, links }) => {
    const allowedLinks = links.filter(({ action }) =>
      allowedActions.includes(action),
    );
    return (
      allowedLinks.length > 0 && (
        <Fragment key={name}>
          <SectionLabel title={t(`sections.${name}`)} />
          <RowGroup>
            {allowedLinks.map(({ route, icon }) => (
              <ListRow
                key={route}
                title={t(`links.${route}`)}
                leading={<IconTile icon={icon} tone={tone} />}
                onPress={() => navigation.navigate(route)}
              />
            ))}
          </RowGroup>
        </Fragment>
      )
    );
  });
}
