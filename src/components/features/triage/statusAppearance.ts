import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Eye from 'lucide-react-native/icons/eye';
import Siren from 'lucide-react-native/icons/siren';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserCheck from 'lucide-react-native/icons/user-check';

import type { Tone } from '@/constants/theme';
import type { EntryStatus } from '@/domain/scanChain';

export const STATUS_APPEARANCE: Record<EntryStatus, { tone: Tone; icon: LucideIcon }> = {
  emergency: { tone: 'emergency', icon: Siren },
  see_doctor_today: { tone: 'see_doctor_soon', icon: TriangleAlert },
  see_doctor_soon: { tone: 'see_doctor_soon', icon: TriangleAlert },
  self_care: { tone: 'self_care', icon: CircleCheck },
  reviewed: { tone: 'teal', icon: UserCheck },
  no_new_warning: { tone: 'neutral', icon: Eye },
  unanalyzed: { tone: 'neutral', icon: Clock },
};
