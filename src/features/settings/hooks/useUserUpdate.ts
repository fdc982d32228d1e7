import type { Schemas } from '../../../shared/infrastructure/api/types';
import { useApiWrite } from '../../../shared/infrastructure/query/useApiWrite';
import type { User } from '../domain/staff';

export function useUserUpdate({ id, updatedAt }: User) {
  const write = useApiWrite();
  return (changes: Omit<Schemas['UserUpdate'], 'updatedAt'>) =>
    write(['user'], api =>
      api.PATCH('/users/{user_id}', {
        params: { path: { user_id: id } },
        body: { ...changes, updatedAt },
      }),
    );
}
