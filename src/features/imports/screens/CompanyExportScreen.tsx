import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import HardHat from 'lucide-react-native/icons/hard-hat';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Tags from 'lucide-react-native/icons/tags';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import { useSpreadsheetExport } from '../../../shared/hooks/useSpreadsheetExport';
import { useMembership } from '../../../shared/infrastructure/session/useSession';
import { Button } from '../../../shared/ui/Button';
import { FooterBar } from '../../../shared/ui/FooterBar';
import { IconTile } from '../../../shared/ui/IconTile';
import { ListRow } from '../../../shared/ui/ListRow';
import { Notice } from '../../../shared/ui/Notice';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { Screen } from '../../../shared/ui/Screen';
import { SectionLabel } from '../../../shared/ui/SectionLabel';
import { StackHeader } from '../../../shared/ui/StackHeader';
import { Text } from '../../../shared/ui/Text';
import { useImportText } from '../locales';

const CONTENTS = [
  { name: 'customers', icon: Users, tone: 'info' },
  { name: 'projects', icon: HardHat, tone: 'warning' },
  { name: 'money', icon: Wallet, tone: 'success' },
  { name: 'prices', icon: Tags, tone: 'violet' },
] as const;

export function CompanyExportScreen() {
  const t = useImportText();
  const { company } = useMembership();
  const { startExport, isExporting } = useSpreadsheetExport('/exports/company');
  return (
    <Screen
      header={<StackHeader title={t('export.title')} subtitle={company.name} />}
      footer={
        <FooterBar>
          <Button
            icon={FileSpreadsheet}
            label={t('export.submit')}
            isLoading={isExporting}
            onPress={startExport}
          />
        </FooterBar>
      }
    >
      <Text color="muted-foreground">{t('export.intro')}</Text>
      <SectionLabel title={t('export.contents')} />
      <RowGroup>
        {CONTENTS.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            title={t(`export.${name}`)}
            subtitle={t(`export.${name}Detail`)}
            leading={<IconTile icon={icon} tone={tone} />}
          />
        ))}
      </RowGroup>
      <Notice tone="warning" icon={ShieldAlert} message={t('export.privacy')} />
    </Screen>
  );
}
