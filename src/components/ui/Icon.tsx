// The app's icons by what they mean. Each is imported alone: Lucide's index holds them all.
import Archive from 'lucide-react-native/icons/archive';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Award from 'lucide-react-native/icons/award';
import Bell from 'lucide-react-native/icons/bell';
import Bone from 'lucide-react-native/icons/bone';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import Hand from 'lucide-react-native/icons/hand';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import List from 'lucide-react-native/icons/list';
import Lock from 'lucide-react-native/icons/lock';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import Minus from 'lucide-react-native/icons/minus';
import Pause from 'lucide-react-native/icons/pause';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Printer from 'lucide-react-native/icons/printer';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Target from 'lucide-react-native/icons/target';
import Trash from 'lucide-react-native/icons/trash';
import Upload from 'lucide-react-native/icons/upload';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import Utensils from 'lucide-react-native/icons/utensils';
import Weight from 'lucide-react-native/icons/weight';
import X from 'lucide-react-native/icons/x';
import { size, type Tone } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

const GLYPHS = {
  add: Plus,
  subtract: Minus,
  back: ChevronLeft,
  forward: ChevronRight,
  unfold: ChevronDown,
  fold: ChevronUp,
  close: X,
  check: Check,
  pets: PawPrint,
  meal: Utensils,
  people: Users,
  settings: Settings,
  offline: CloudOff,
  alert: CircleAlert,
  info: Info,
  vet: Stethoscope,
  archive: Archive,
  edit: Pencil,
  remove: Trash,
  chart: ChartLine,
  bodyCheck: Hand,
  history: List,
  share: Share,
  copy: Copy,
  invite: UserPlus,
  code: KeyRound,
  goal: Target,
  food: Bone,
  signOut: LogOut,
  lock: Lock,
  weight: Weight,
  mail: Mail,
  to: ArrowRight,
  milestone: Award,
  report: FileText,
  print: Printer,
  download: Download,
  upload: Upload,
  reminder: Bell,
  health: HeartPulse,
  pause: Pause,
};

export type IconName = keyof typeof GLYPHS;

interface Props {
  name: IconName;
  tone?: Tone;
  points?: number;
}

export function Icon({ name, tone = 'ink', points = size.icon }: Props) {
  const Glyph = GLYPHS[name];
  return (
    <Glyph color={usePalette()[tone]} size={points} strokeWidth={size.iconStroke} aria-hidden />
  );
}
