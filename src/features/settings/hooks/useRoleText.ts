import type { Role } from '../../../shared/infrastructure/api/types';
import { useCommonText } from '../../../shared/locales';
import { useSettingsText } from '../locales';

/** Returns a function that names `roles` on one line. */
export function useRoleText(): (roles: readonly Role[]) => string {
  const t = useSettingsText();
  const tCommon = useCommonText();
  return roles =>
    roles.map(role => tCommon(`roles.${role}`)).join(t('staff.roleSeparator'));
}
