import { useBaseVersion } from '../../../shared/forms/useBaseVersion';
import type { Schemas } from '../../../shared/infrastructure/api/types';
import { useApiWrite } from '../../../shared/infrastructure/query/useApiWrite';
import type { User } from '../domain/staff';

/** `isFormCurrent` is true while the screen shows the latest values of `user`. */
export function useUserUpdate(user: User, isFormCurrent: boolean) {
  const sendEdit = useBaseVersion(user, isFormCurrent);
  const write = useApiWrite();
  return (changes: Omit<Schemas['UserUpdate'], 'updatedAt'>) =>
    sendEdit(user, changes, body =>
      write(['user'], api =>
        api.PATCH('/users/{user_id}', {
          params: { path: { user_id: user.id } },
          body,
        }),
      ),
    );
}
