import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useCommonText } from '../locales';
import { Button } from '../ui/Button';
import { FooterBar } from '../ui/FooterBar';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';

interface Props {
  title: string;
  subtitle?: string;
  onSave: () => unknown;
  /** Undefined for a record that is not saved yet. */
  onDelete?: () => unknown;
  children: ReactNode;
}

/** The frame of a settings or catalog form: Save in the footer, and Delete in the header. */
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
                icon={Trash2}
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
