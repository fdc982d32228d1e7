import { useState } from 'react';
import { Button } from './Button';
import { useUiText } from './locales';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { TextField } from './TextField';
import { useConfirmDiscard } from './useConfirmDiscard';

const MAX_NOTE_LENGTH = 5000;

interface Props {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  message?: string;
  /** The label of the field. */
  label: string;
  placeholder?: string;
  initialText?: string;
  submitLabel: string;
  /** Receives the trimmed text. The sheet closes when it resolves, and stays open when it rejects. */
  onSubmit: (text: string) => unknown;
  /** Translates a rejection of `onSubmit` into the inline error. */
  getErrorMessage?: (error: unknown) => string;
  /** Replaces the error for empty text. */
  requiredMessage?: string;
  isOptional?: boolean;
  /** The text that must be typed, such as the name of the record to delete. */
  expectedText?: string;
  /** True by default, unless there is an `expectedText`. */
  isMultiline?: boolean;
  maxLength?: number;
  isDestructive?: boolean;
}

/** Asks for one text: a reason, a comment or a name. Each opening starts from `initialText`. */
export function PromptSheet(props: Props) {
  return props.isOpen ? <OpenPromptSheet {...props} /> : null;
}

function OpenPromptSheet({
  initialText = '',
  expectedText,
  isMultiline = expectedText === undefined,
  maxLength = MAX_NOTE_LENGTH,
  ...props
}: Props) {
  const t = useUiText();
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string>();
  const trimmedText = text.trim();
  const confirmDiscard = useConfirmDiscard(
    expectedText === undefined && trimmedText !== initialText.trim(),
  );

  function getValidationError() {
    if (expectedText !== undefined && trimmedText !== expectedText.trim()) {
      return t('typedTextMismatch', { text: expectedText });
    }
    return trimmedText || props.isOptional
      ? undefined
      : props.requiredMessage ?? t('required');
  }

  async function submitText() {
    const validationError = getValidationError();
    setError(validationError);
    if (validationError) {
      return;
    }
    try {
      await props.onSubmit(trimmedText);
      props.onClose();
    } catch (submitError) {
      setError(props.getErrorMessage?.(submitError) ?? t('submitFailed'));
    }
  }

  async function requestClose() {
    if (await confirmDiscard()) {
      props.onClose();
    }
  }

  return (
    <Sheet
      isOpen
      onClose={requestClose}
      title={props.title}
      footer={
        <Button
          variant={props.isDestructive ? 'destructive' : 'primary'}
          label={props.submitLabel}
          onPress={submitText}
        />
      }
    >
      {props.message ? (
        <Text color="muted-foreground">{props.message}</Text>
      ) : null}
      <TextField
        label={props.label}
        placeholder={props.placeholder}
        value={text}
        onChangeText={nextText => {
          setText(nextText);
          setError(undefined);
        }}
        error={error}
        multiline={isMultiline}
        maxLength={maxLength}
        autoFocus
      />
    </Sheet>
  );
}
