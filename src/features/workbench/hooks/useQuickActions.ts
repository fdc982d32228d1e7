import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Ruler from 'lucide-react-native/icons/ruler';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useMembership } from '../../../shared/infrastructure/session/useSession';
import type { SheetAction } from '../../../shared/ui/ActionSheet';
import { useWorkbenchText } from '../locales';

interface Pickers {
  pickCustomer: () => void;
  pickSite: () => void;
}

/** Returns the shortcuts that the user's roles allow. */
export function useQuickActions({
  pickCustomer,
  pickSite,
}: Pickers): SheetAction[] {
  const t = useWorkbenchText();
  const navigation = useNavigation();
  const { allowedActions } = useMembership();
  return [
    allowedActions.includes('create_customer') && {
      icon: UserPlus,
      label: t('quickActions.addCustomer'),
      onPress: () => navigation.navigate('CustomerForm'),
    },
    allowedActions.includes('measure') && {
      icon: Ruler,
      label: t('quickActions.measure'),
      onPress: pickCustomer,
    },
    allowedActions.includes('run_sites') && {
      icon: Camera,
      label: t('quickActions.postLog'),
      onPress: pickSite,
    },
    allowedActions.includes('inspect') && {
      icon: ClipboardCheck,
      label: t('quickActions.inspect'),
      onPress: () => navigation.navigate('InspectionForm'),
    },
    allowedActions.includes('manage_staff') && {
      icon: Users,
      label: t('quickActions.staff'),
      onPress: () => navigation.navigate('Staff'),
    },
  ].filter(action => action !== false);
}
