import { useNavigation } from '@react-navigation/native';
import { useErrorToast } from '../errors/useErrorToast';
import { unwrapResult, type ApiResult } from '../infrastructure/api/ApiError';
import type { Api } from '../infrastructure/api/types';
import { useSession } from '../infrastructure/session/useSession';

/** Returns a function that has the server generate a document, and opens it. */
export function useOpenDocument() {
  const navigation = useNavigation();
  const { connection } = useSession();
  const showError = useErrorToast();
  return (
    title: string,
    send: (api: Api) => Promise<ApiResult<{ key: string }>>,
  ) =>
    unwrapResult(send(connection.api)).then(
      ({ key }) =>
        navigation.navigate('DocumentViewer', { mediaKey: key, title }),
      showError,
    );
}
