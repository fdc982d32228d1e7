import Building2 from 'lucide-react-native/icons/building-2';
import { View } from 'react-native';
import { useCompanyDates } from '../../../shared/hooks/useCompanyDates';
import { useMembership } from '../../../shared/infrastructure/session/useSession';
import { Card } from '../../../shared/ui/Card';
import { IconTile } from '../../../shared/ui/IconTile';
import { Text } from '../../../shared/ui/Text';
import { useSettingsText } from '../locales';

export function CompanyCard() {
  const t = useSettingsText();
  const { company } = useMembership();
  const { formatDate } = useCompanyDates();
  return (
    <Card className="flex-row items-center gap-3">
      <IconTile icon={Building2} />
      <View className="flex-1 gap-0.5">
        <Text variant="heading">{company.name}</Text>
        <Text variant="metadata" color="muted-foreground">
          {t('company.createdOn', { date: formatDate(company.createdAt) })}
        </Text>
      </View>
    </Card>
  );
}
