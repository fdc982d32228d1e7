import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { getErrorMessage } from '../errors/errorMessages';
import { useErrorToast } from '../errors/useErrorToast';
import { useDisclosure } from '../hooks/useDisclosure';
import { Button } from '../ui/Button';
import { FooterBar } from '../ui/FooterBar';
import { PromptSheet } from '../ui/PromptSheet';
import { useConfirmation } from '../ui/useConfirmation';
import { useReviewText } from './locales';
import {
  canDecide,
  isActionAllowed,
  isEditableDraft,
  type Reviewable,
} from './reviewable';

/** The footer reports a handler's rejected promise. */
interface Props {
  record: Reviewable;
  summary?: ReactNode;
  /** Such as the total. It moves above the buttons when there are two. */
  leading?: ReactNode;
  /** Makes Submit secondary, because adding content is the main action. */
  isEmpty?: boolean;
  onSubmit: () => Promise<unknown>;
  onApprove: () => Promise<unknown>;
  onReject: (comment: string) => Promise<unknown>;
  /** Omit it where a version cannot be copied. */
  onCreateVersion?: () => Promise<unknown>;
}

/** The next step of `record` for this user: submit, approve or reject, or start a new version. */
export function ReviewFooter({
  record,
  summary,
  leading,
  isEmpty = false,
  onSubmit,
  onApprove,
  onReject,
  onCreateVersion,
}: Props) {
  const t = useReviewText();
  const confirm = useConfirmation();
  const showError = useErrorToast();
  const rejectionSheet = useDisclosure();

  async function confirmApproval() {
    const isConfirmed = await confirm({
      title: t('approval.title'),
      message: t('approval.message', { name: record.author.displayName }),
      confirmLabel: t('approval.confirm'),
    });
    if (isConfirmed) {
      await onApprove().catch(showError);
    }
  }

  function renderEditorButton() {
    if (isEditableDraft(record)) {
      return (
        <Button
          label={t('submit')}
          variant={isEmpty ? 'secondary' : 'primary'}
          onPress={() => onSubmit().catch(showError)}
        />
      );
    }
    return (
      onCreateVersion &&
      isActionAllowed(record, 'edit') && (
        <Button
          label={t('createVersion')}
          variant={record.state === 'rejected' ? 'primary' : 'secondary'}
          onPress={() => onCreateVersion().catch(showError)}
        />
      )
    );
  }

  function renderBar() {
    if (canDecide(record)) {
      return (
        <FooterBar
          summary={
            <>
              {summary}
              {leading}
            </>
          }
        >
          <Button
            label={t('reject')}
            variant="secondary"
            onPress={rejectionSheet.open}
          />
          <Button label={t('approve')} icon={Check} onPress={confirmApproval} />
        </FooterBar>
      );
    }
    const button = renderEditorButton();
    return button || summary || leading ? (
      <FooterBar summary={summary} leading={leading}>
        {button}
      </FooterBar>
    ) : null;
  }

  return (
    <>
      {renderBar()}
      <PromptSheet
        {...rejectionSheet.props}
        title={t('rejection.title')}
        label={t('rejection.label')}
        placeholder={t('rejection.placeholder')}
        requiredMessage={t('rejection.required')}
        submitLabel={t('rejection.confirm')}
        isDestructive
        onSubmit={onReject}
        getErrorMessage={getErrorMessage}
      />
    </>
  );
}
