import { hasErrorCode } from '../infrastructure/api/ApiError';
import { useToast } from '../ui/useToast';
import { useReviewText } from './locales';

/** Returns a function that runs `createDraft`, and gives the id of the project's draft. */
export function useNewVersion() {
  const t = useReviewText();
  const showToast = useToast();

  return async function createOrFindDraft(
    createDraft: () => Promise<{ id: string }>,
  ): Promise<string> {
    try {
      return (await createDraft()).id;
    } catch (error) {
      const draftId =
        hasErrorCode(error, 'draft_exists') && error.body.details?.draftId;
      if (!draftId) {
        throw error;
      }
      showToast({ message: t('notices.existingDraft'), tone: 'info' });
      return draftId;
    }
  };
}
