import type { ReactNode } from 'react';
import { useCommonText } from '../../../shared/locales';
import { Button } from '../../../shared/ui/Button';
import { FooterBar } from '../../../shared/ui/FooterBar';
import { Screen } from '../../../shared/ui/Screen';
import { StackHeader } from '../../../shared/ui/StackHeader';

interface Props {
  title: string;
  onSave: () => unknown;
  children: ReactNode;
}

export function CompanyFormScreen({ title, onSave, children }: Props) {
  const tCommon = useCommonText();
  return (
    <Screen
      header={<StackHeader title={title} />}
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
