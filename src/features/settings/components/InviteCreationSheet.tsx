import { useController } from 'react-hook-form';
import { z } from 'zod';
import { useNewRecordId } from '../../../shared/forms/useNewRecordId';
import { useSchemaForm } from '../../../shared/forms/useSchemaForm';
import { useApiWrite } from '../../../shared/infrastructure/query/useApiWrite';
import { Button } from '../../../shared/ui/Button';
import { Sheet } from '../../../shared/ui/Sheet';
import { ROLES, type Invite } from '../domain/staff';
import { useSettingsText } from '../locales';
import { RolesField } from './RolesField';

interface Props {
  onCreated: (invite: Invite) => void;
  onClose: () => void;
}

/** Open while it is mounted, so that each invite starts with a new id and no roles. */
export function InviteCreationSheet({ onCreated, onClose }: Props) {
  const t = useSettingsText();
  const write = useApiWrite();
  const id = useNewRecordId();
  const { control, createSubmitHandler } = useSchemaForm(
    z.object({ roles: z.array(z.enum(ROLES)).min(1, t('staff.roleRequired')) }),
    { roles: [] },
  );
  const { field, fieldState } = useController({ control, name: 'roles' });
  const submit = createSubmitHandler(({ roles }) =>
    write(['invite'], api =>
      api.POST('/invites', { body: { id, roles } }),
    ).then(onCreated),
  );

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('invites.invite')}
      subtitle={t('invites.chooseRoles')}
      footer={<Button label={t('invites.create')} onPress={submit} />}
    >
      <RolesField
        roles={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
    </Sheet>
  );
}
