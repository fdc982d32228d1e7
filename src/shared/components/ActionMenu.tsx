import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ComponentProps } from 'react';
import { useDisclosure } from '../hooks/useDisclosure';
import { useCommonText } from '../locales';
import { ActionSheet } from '../ui/ActionSheet';
import { IconButton } from '../ui/IconButton';

export type ActionMenuProps = Pick<
  ComponentProps<typeof ActionSheet>,
  'title' | 'actions'
>;

/** A header's "More actions" button with its sheet. Without any action, there is no button. */
export function ActionMenu({ title, actions }: ActionMenuProps) {
  const t = useCommonText();
  const sheet = useDisclosure();
  return (
    <>
      {actions.some(Boolean) && (
        <IconButton
          icon={Ellipsis}
          label={t('moreActions')}
          onPress={sheet.open}
        />
      )}
      <ActionSheet {...sheet.props} title={title} actions={actions} />
    </>
  );
}
