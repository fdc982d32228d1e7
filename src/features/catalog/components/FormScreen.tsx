import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useCommonText } from '../../../shared/locales';
import { Button } from '../../../shared/ui/Button';
import { FooterBar } from '../../../shared/ui/FooterBar';
import { IconButton } from '../../../shared/ui/IconButton';
import { Screen } from '../../../shared/ui/Screen';
import { StackHeader } from '../../../shared/ui/StackHeader';

interface Props {
  title: string;
  subtitle?: string;
  onSave: () => unknown;
  /** Undefined for a record that is not saved yet. */
  onDelete?: () => unknown;
  children: ReactNode;
}

/** The frame of a catalog form: Save in the footer, and Delete in the header. */
export function FormScreen({
  title,
  subtitle,
  onSave,
  onDelete,
  children,
}: Props) {
  const tCommon = useCommonText();
  return (
    <Screen
      header={
        <StackHeader
          title={title}
          subtitle={subtitle}
          actions={
            onDelete && (
              <IconButton
                icon={Trash}
                label={tCommon('delete')}
                onPress={onDelete}
              />
            )
          }
        />
      }
      footer={
        <FooterBar>
          <Button label={tCommon('save')} onPress={onSave} />
        </FooterBar>
      }
    >
      {children}
    </Screen>
  );
}
