import type { Role } from '../../../shared/infrastructure/api/types';
import { useCommonText } from '../../../shared/locales';
import { CheckboxRow } from '../../../shared/ui/CheckboxRow';
import { FieldFrame } from '../../../shared/ui/FieldFrame';
import { toggleValue } from '../../../shared/ui/Option';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { ROLES } from '../domain/staff';
import { useSettingsText } from '../locales';

interface Props {
  roles: readonly Role[];
  onChange: (roles: Role[]) => void;
  error?: string;
}

export function RolesField({ roles, onChange, error }: Props) {
  const t = useSettingsText();
  const tCommon = useCommonText();
  return (
    <FieldFrame label={t('staff.roles')} isLabelHidden error={error}>
      <RowGroup>
        {ROLES.map(role => (
          <CheckboxRow
            key={role}
            title={tCommon(`roles.${role}`)}
            subtitle={t(`roleDescriptions.${role}`)}
            value={roles.includes(role)}
            onChange={() => onChange(toggleValue(roles, role))}
          />
        ))}
      </RowGroup>
    </FieldFrame>
  );
}
