import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useErrorToast } from '../../../shared/errors/useErrorToast';
import { unwrapResult } from '../../../shared/infrastructure/api/ApiError';
import type { Schemas } from '../../../shared/infrastructure/api/types';
import { useApiWrite } from '../../../shared/infrastructure/query/useApiWrite';
import { useSession } from '../../../shared/infrastructure/session/useSession';
import { useToast } from '../../../shared/ui/useToast';
import {
  chooseColumn,
  countUnansweredFields,
  getProposedChoices,
  listChosenColumns,
  type FieldName,
  type ImportProposal,
} from '../domain/mapping';
import { RECORD_KINDS_BY_TARGET, type TargetName } from '../domain/targets';
import { useImportText } from '../locales';

export type ImportReview = ReturnType<typeof useImportReview>;

/** Takes an uploaded spreadsheet through its column mapping and preview to the import. */
export function useImportReview(target: TargetName, proposal: ImportProposal) {
  const t = useImportText();
  const navigation = useNavigation();
  const { connection } = useSession();
  const write = useApiWrite();
  const showToast = useToast();
  const showError = useErrorToast();
  const [sheetIndex, setSheetIndex] = useState(proposal.sheetIndex);
  const sheet = proposal.sheets[sheetIndex];
  const [choices, setChoices] = useState(() => getProposedChoices(sheet));
  const [isSubmitted, setIsSubmitted] = useState(false);
  // The preview keeps its options, so that the import is exactly what the user saw.
  const [previewed, setPreviewed] = useState<{
    options: Schemas['ImportOptions'];
    preview: Schemas['ImportPreview'];
  }>();
  const isClosingRef = useRef(false);
  const params = { path: { import_id: proposal.id } };
  const unansweredCount = countUnansweredFields(sheet, choices);

  // Going back from the preview returns to the mapping.
  usePreventRemove(previewed !== undefined, ({ data }) =>
    isClosingRef.current
      ? navigation.dispatch(data.action)
      : setPreviewed(undefined),
  );

  function selectSheet(index: number) {
    setSheetIndex(index);
    setChoices(getProposedChoices(proposal.sheets[index]));
  }

  async function requestPreview() {
    setIsSubmitted(true);
    if (unansweredCount === 0) {
      const options = {
        sheetIndex,
        columns: listChosenColumns(sheet, choices),
      };
      await unwrapResult(
        connection.api.POST('/imports/{import_id}/preview', {
          params,
          body: options,
        }),
      ).then(preview => setPreviewed({ options, preview }), showError);
    }
  }

  function closeImport() {
    isClosingRef.current = true;
    navigation.goBack();
  }

  function confirmImport(options: Schemas['ImportOptions']) {
    return write([RECORD_KINDS_BY_TARGET[target]], api =>
      api.POST('/imports/{import_id}/confirm', { params, body: options }),
    ).then(({ createdCount, updatedCount }) => {
      showToast({
        message: t('preview.done', { count: createdCount + updatedCount }),
        tone: 'success',
      });
      closeImport();
    }, showError);
  }

  return {
    sheet,
    sheetIndex,
    selectSheet,
    choices,
    setColumn: (field: FieldName, columnIndex: number | null) =>
      setChoices(chooseColumn(choices, field, columnIndex)),
    unansweredCount,
    isSubmitted,
    requestPreview,
    previewStep: previewed && {
      preview: previewed.preview,
      onConfirm: () => confirmImport(previewed.options),
      onCheckColumns: () => setPreviewed(undefined),
      onClose: closeImport,
    },
  };
}
