import Banknote from 'lucide-react-native/icons/banknote';
import Building2 from 'lucide-react-native/icons/building-2';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Clock from 'lucide-react-native/icons/clock';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import Hammer from 'lucide-react-native/icons/hammer';
import LayoutList from 'lucide-react-native/icons/layout-list';
import Percent from 'lucide-react-native/icons/percent';
import Tags from 'lucide-react-native/icons/tags';
import Users from 'lucide-react-native/icons/users';

/** The company's screens under Me, each with the action that it requires. */
export const LINK_SECTIONS = [
  {
    name: 'company',
    tone: 'info',
    links: [
      { route: 'Staff', icon: Users, action: 'manage_staff' },
      { route: 'CompanyProfile', icon: Building2, action: 'manage_company' },
      { route: 'DocumentSettings', icon: FileText, action: 'manage_company' },
    ],
  },
  {
    name: 'pricing',
    tone: 'violet',
    links: [
      { route: 'PriceList', icon: Tags, action: 'manage_catalog' },
      { route: 'FeeRates', icon: Percent, action: 'manage_company' },
      { route: 'BudgetTemplates', icon: LayoutList, action: 'manage_catalog' },
      { route: 'InstalmentSchedule', icon: Banknote, action: 'manage_company' },
    ],
  },
  {
    name: 'site',
    tone: 'teal',
    links: [
      { route: 'StageTemplates', icon: Hammer, action: 'manage_catalog' },
      {
        route: 'ChecklistTemplates',
        icon: ClipboardCheck,
        action: 'manage_catalog',
      },
    ],
  },
  {
    name: 'records',
    tone: 'success',
    links: [
      { route: 'Reports', icon: ChartColumn, action: 'view_reports' },
      { route: 'History', icon: Clock, action: 'manage_company' },
      { route: 'CompanyExport', icon: Download, action: 'manage_company' },
    ],
  },
] as const;
