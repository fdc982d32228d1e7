import { useNavigation } from '@react-navigation/native';
import { useErrorToast } from '../errors/useErrorToast';
import { unwrapResult, type ApiResult } from '../infrastructure/api/ApiError';
import type { Api } from '../infrastructure/api/types';
import { useSession } from '../infrastructure/session/useSession';

/** Returns a function that has the server generate a document, and opens it unless the user has left the screen. */
export function useOpenDocument() {
  const navigation = useNavigation();
  const { connection } = useSession();
  const showError = useErrorToast();

  return async function openDocument(
    title: string,
    send: (api: Api) => Promise<ApiResult<{ key: string }>>,
  ): Promise<void> {
    try {
      const { key } = await unwrapResult(send(connection.api));
      if (navigation.isFocused()) {
        navigation.navigate('DocumentViewer', { mediaKey: key, title });
      }
    } catch (error) {
      showError(error);
    }
  };
}
