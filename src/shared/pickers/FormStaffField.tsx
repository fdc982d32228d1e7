import { useQuery } from '@tanstack/react-query';
import type { FieldValues } from 'react-hook-form';
import { MissingRoleNotice } from '../components/MissingRoleNotice';
import { QueryFallback } from '../components/QueryFallback';
import type { Role } from '../infrastructure/api/types';
import { useCommonText } from '../locales';
import { getActiveUsersQuery } from '../queries/staff';
import { Avatar } from '../ui/Avatar';
import { FormSelectField } from '../ui/form/FormSelectField';
import type { ControlProps } from '../ui/form/useFieldBinding';

interface Props<Values extends FieldValues, Output>
  extends ControlProps<Values, Output> {
  role: Role;
  /** The role's name by default. */
  label?: string;
  placeholder?: string;
  isClearable?: boolean;
}

/** Picks an active user who holds `role`. The form value is the user's id, or null. */
export function FormStaffField<Values extends FieldValues, Output>({
  role,
  label,
  ...fieldProps
}: Props<Values, Output>) {
  const t = useCommonText();
  const usersQuery = useQuery(getActiveUsersQuery(role));
  const users = usersQuery.data?.items;
  return (
    <>
      <FormSelectField
        {...fieldProps}
        label={label ?? t(`roles.${role}`)}
        options={(users ?? []).map(user => ({
          value: user.id,
          label: user.displayName,
          leading: <Avatar name={user.displayName} />,
        }))}
        empty={
          users ? undefined : <QueryFallback query={usersQuery} isCompact />
        }
      />
      {users?.length === 0 && <MissingRoleNotice role={role} />}
    </>
  );
}
