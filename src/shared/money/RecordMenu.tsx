import Ban from 'lucide-react-native/icons/ban';
import { ActionMenu, type ActionMenuProps } from '../components/ActionMenu';
import { getErrorMessage } from '../errors/errorMessages';
import { MAX_NOTE_LENGTH } from '../forms/fieldSchemas';
import { useDisclosure } from '../hooks/useDisclosure';
import { PromptSheet } from '../ui/PromptSheet';
import { useMoneyText } from './locales';

interface Props {
  /** Names the record. */
  title: string;
  actions?: ActionMenuProps['actions'];
  voiding: {
    isAllowed: boolean;
    label: string;
    /** The consequences. */
    message: string;
    onSubmit: (reason: string) => Promise<unknown>;
  };
}

/** The header menu of a record that an admin can void. It renders nothing without an action. */
export function RecordMenu({ title, actions = [], voiding }: Props) {
  const t = useMoneyText();
  const prompt = useDisclosure();
  const allActions = [
    ...actions,
    voiding.isAllowed && {
      icon: Ban,
      label: voiding.label,
      isDestructive: true,
      onPress: prompt.open,
    },
  ];
  return (
    <>
      <ActionMenu title={title} actions={allActions} />
      <PromptSheet
        {...prompt.props}
        isDestructive
        title={t('voiding.title', { name: title })}
        message={voiding.message}
        label={t('voiding.reason')}
        maxLength={MAX_NOTE_LENGTH}
        submitLabel={voiding.label}
        onSubmit={voiding.onSubmit}
        getErrorMessage={getErrorMessage}
      />
    </>
  );
}
