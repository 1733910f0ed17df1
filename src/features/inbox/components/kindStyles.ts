import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import AtSign from 'lucide-react-native/icons/at-sign';
import Bell from 'lucide-react-native/icons/bell';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import FileStack from 'lucide-react-native/icons/file-stack';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Newspaper from 'lucide-react-native/icons/newspaper';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SwatchBook from 'lucide-react-native/icons/swatch-book';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import type { IconComponent, Tone } from '../../../shared/ui';
import type { NotificationKind } from '../domain/types';

interface KindStyle {
  icon: IconComponent;
  tone: Tone;
  /** The name of the kind's toggle. */
  label: string;
}

/** In the order of the toggles. */
export const kindStyles: Record<NotificationKind, KindStyle> = {
  mention: { icon: AtSign, tone: 'info', label: 'Mentions' },
  comment: { icon: MessageCircle, tone: 'info', label: 'Comments' },
  post: { icon: Newspaper, tone: 'info', label: 'Posts for you' },
  update_due: { icon: Newspaper, tone: 'warning', label: 'Weekly update reminder' },
  assigned: { icon: UserRoundCheck, tone: 'success', label: 'Assigned to you' },
  rescheduled: { icon: CalendarSync, tone: 'warning', label: 'Moved dates' },
  starts_soon: { icon: CalendarClock, tone: 'info', label: 'Starts soon' },
  due_soon: { icon: Clock, tone: 'warning', label: 'Due soon' },
  overdue: { icon: AlarmClock, tone: 'danger', label: 'Overdue' },
  decision: { icon: SwatchBook, tone: 'selection', label: 'Selections and change orders' },
  reopened: { icon: RotateCcw, tone: 'warning', label: 'Reopened approvals' },
  confirmed: { icon: CalendarCheck, tone: 'success', label: 'Confirmed dates' },
  declined: { icon: CalendarX, tone: 'danger', label: 'Can’t make it' },
  completed: { icon: CircleCheck, tone: 'success', label: 'Completed tasks' },
  overwritten: { icon: PencilLine, tone: 'warning', label: 'Replaced wording' },
  sent_back: { icon: Undo2, tone: 'danger', label: 'Fixes sent back' },
  document_version: { icon: FileStack, tone: 'neutral', label: 'New file versions' },
};

/** A newer server can send a kind that this release does not know. */
export function getItemStyle(kind: NotificationKind): Pick<KindStyle, 'icon' | 'tone'> {
  return kind in kindStyles ? kindStyles[kind] : { icon: Bell, tone: 'neutral' };
}
