import Banknote from 'lucide-react-native/icons/banknote';
import Bell from 'lucide-react-native/icons/bell';
import Building2 from 'lucide-react-native/icons/building-2';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Camera from 'lucide-react-native/icons/camera';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import FileCheck from 'lucide-react-native/icons/file-check';
import FileDiff from 'lucide-react-native/icons/file-diff';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import Hammer from 'lucide-react-native/icons/hammer';
import HardHat from 'lucide-react-native/icons/hard-hat';
import KeyRound from 'lucide-react-native/icons/key-round';
import List from 'lucide-react-native/icons/list';
import MessageSquare from 'lucide-react-native/icons/message-square';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import Receipt from 'lucide-react-native/icons/receipt-japanese-yen';
import Ruler from 'lucide-react-native/icons/ruler';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import User from 'lucide-react-native/icons/user';
import type { RecordKind } from '../infrastructure/api/types';
import type { IconComponent } from '../ui/Icon';
import type { Tone } from '../ui/theme/tones';

/** The icon and tone of each kind of record, in tasks, notifications and history. */
export const RECORD_APPEARANCE: Record<
  RecordKind,
  { icon: IconComponent; tone: Tone }
> = {
  company: { icon: Building2, tone: 'neutral' },
  user: { icon: User, tone: 'neutral' },
  invite: { icon: User, tone: 'neutral' },
  customer: { icon: User, tone: 'neutral' },
  follow_up: { icon: MessageSquare, tone: 'info' },
  appointment: { icon: CalendarClock, tone: 'teal' },
  measurement: { icon: Ruler, tone: 'teal' },
  project: { icon: HardHat, tone: 'info' },
  design: { icon: PencilRuler, tone: 'violet' },
  budget: { icon: FileCheck, tone: 'violet' },
  stage: { icon: Hammer, tone: 'info' },
  site_log: { icon: Camera, tone: 'info' },
  inspection: { icon: ClipboardCheck, tone: 'teal' },
  inspection_request: { icon: ClipboardCheck, tone: 'teal' },
  defect: { icon: TriangleAlert, tone: 'warning' },
  handover: { icon: KeyRound, tone: 'success' },
  warranty_ticket: { icon: ShieldCheck, tone: 'warning' },
  contract: { icon: FilePenLine, tone: 'success' },
  instalment: { icon: Banknote, tone: 'success' },
  instalment_schedule: { icon: Banknote, tone: 'neutral' },
  payment: { icon: Banknote, tone: 'success' },
  change_order: { icon: FileDiff, tone: 'violet' },
  cost: { icon: Receipt, tone: 'warning' },
  price_item: { icon: List, tone: 'neutral' },
  stage_template: { icon: List, tone: 'neutral' },
  checklist_template: { icon: List, tone: 'neutral' },
  budget_template: { icon: List, tone: 'neutral' },
  notification: { icon: Bell, tone: 'neutral' },
};
