import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Languages from 'lucide-react-native/icons/languages';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useErrorToast } from '../../../shared/errors/useErrorToast';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { usePreferences } from '../../../shared/infrastructure/preferences/preferences';
import type { IconComponent } from '../../../shared/ui/Icon';
import { IconTile } from '../../../shared/ui/IconTile';
import { ListRow } from '../../../shared/ui/ListRow';
import type { Option } from '../../../shared/ui/Option';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { SelectSheet } from '../../../shared/ui/SelectSheet';
import { LANGUAGE_OPTIONS } from '../domain/languages';
import { useSettingsText } from '../locales';

export function PreferenceRows() {
  const t = useSettingsText();
  const navigation = useNavigation();
  const showError = useErrorToast();
  const { preferences, updatePreferences } = usePreferences();
  const systemOption = { value: 'system', label: t('me.followPhone') } as const;
  return (
    <RowGroup>
      <ListRow
        title={t('links.NotificationSettings')}
        leading={<IconTile icon={Bell} tone="neutral" />}
        onPress={() => navigation.navigate('NotificationSettings')}
      />
      <ChoiceRow
        title={t('me.language')}
        icon={Languages}
        options={[systemOption, ...LANGUAGE_OPTIONS]}
        value={preferences.language}
        onChange={language => updatePreferences({ language }).catch(showError)}
      />
      <ChoiceRow
        title={t('me.theme')}
        icon={SunMoon}
        options={[
          systemOption,
          { value: 'light', label: t('me.light') },
          { value: 'dark', label: t('me.dark') },
        ]}
        value={preferences.theme}
        onChange={theme => updatePreferences({ theme }).catch(showError)}
      />
      <ListRow
        title={t('links.Sync')}
        leading={<IconTile icon={RefreshCw} tone="neutral" />}
        onPress={() => navigation.navigate('Sync')}
      />
    </RowGroup>
  );
}

interface ChoiceRowProps<Value extends string> {
  title: string;
  icon: IconComponent;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

function ChoiceRow<Value extends string>({
  icon,
  ...sheetProps
}: ChoiceRowProps<Value>) {
  const { title, options, value } = sheetProps;
  const sheet = useDisclosure();
  return (
    <>
      <ListRow
        title={title}
        leading={<IconTile icon={icon} tone="neutral" />}
        trailing={options.find(option => option.value === value)?.label}
        hasChevron
        onPress={sheet.open}
      />
      <SelectSheet {...sheet.props} {...sheetProps} />
    </>
  );
}
