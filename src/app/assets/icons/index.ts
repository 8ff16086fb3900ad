import AddIcon from './add.svg';
import BackIcon from './arrow_back.svg';
import ArrowForwardIcon from './arrow_forward.svg';
import DaysOffIcon from './beach_access.svg';
import NightIcon from './bedtime.svg';
import PresetsIcon from './bookmarks.svg';
import DiagnosticsIcon from './bug_report.svg';
import CalendarIcon from './calendar_today.svg';
import TimetableIcon from './calendar_view_week.svg';
import CheckIcon from './check.svg';
import ChevronLeftIcon from './chevron_left.svg';
import ChevronRightIcon from './chevron_right.svg';
import CloseIcon from './close.svg';
import CopyIcon from './content_copy.svg';
import ThemeIcon from './contrast.svg';
import DateRangeIcon from './date_range.svg';
import DeleteIcon from './delete.svg';
import DocumentIcon from './description.svg';
import DownloadIcon from './download.svg';
import EditIcon from './edit.svg';
import NumberedListIcon from './format_list_numbered.svg';
import TimetablesIcon from './grid_view.svg';
import ImageIcon from './image.svg';
import InfoIcon from './info.svg';
import ShareIcon from './ios_share.svg';
import ChevronDownIcon from './keyboard_arrow_down.svg';
import LocationIcon from './location_on.svg';
import LockIcon from './lock.svg';
import LockOpenIcon from './lock_open.svg';
import LockFilledIcon from './lock-fill.svg';
import MenuIcon from './menu.svg';
import VoiceIcon from './mic.svg';
import MoreIcon from './more_horiz.svg';
import NotesIcon from './notes.svg';
import AlertIcon from './notifications.svg';
import AlertOffIcon from './notifications_off.svg';
import PaletteIcon from './palette.svg';
import PrintIcon from './print.svg';
import RedoIcon from './redo.svg';
import RemoveIcon from './remove.svg';
import RepeatIcon from './repeat.svg';
import LunchIcon from './restaurant.svg';
import ClockIcon from './schedule.svg';
import SettingsIcon from './settings.svg';
import TouchIcon from './touch_app.svg';
import TuneIcon from './tune.svg';
import UndoIcon from './undo.svg';
import HiddenIcon from './visibility_off.svg';
import SoundIcon from './volume_up.svg';
import WarningIcon from './warning.svg';
import WidgetsIcon from './widgets.svg';
import ZoomIcon from './zoom_in.svg';

/** Material Symbols Rounded, weight 400. The files keep their upstream names. */
export const ICONS = {
  add: AddIcon,
  alert: AlertIcon,
  alertOff: AlertOffIcon,
  arrowForward: ArrowForwardIcon,
  back: BackIcon,
  calendar: CalendarIcon,
  check: CheckIcon,
  chevronDown: ChevronDownIcon,
  chevronLeft: ChevronLeftIcon,
  chevronRight: ChevronRightIcon,
  clock: ClockIcon,
  close: CloseIcon,
  copy: CopyIcon,
  dateRange: DateRangeIcon,
  daysOff: DaysOffIcon,
  delete: DeleteIcon,
  diagnostics: DiagnosticsIcon,
  document: DocumentIcon,
  download: DownloadIcon,
  edit: EditIcon,
  hidden: HiddenIcon,
  image: ImageIcon,
  info: InfoIcon,
  location: LocationIcon,
  lock: LockIcon,
  lockFilled: LockFilledIcon,
  lockOpen: LockOpenIcon,
  lunch: LunchIcon,
  menu: MenuIcon,
  more: MoreIcon,
  night: NightIcon,
  notes: NotesIcon,
  numberedList: NumberedListIcon,
  palette: PaletteIcon,
  presets: PresetsIcon,
  print: PrintIcon,
  redo: RedoIcon,
  remove: RemoveIcon,
  repeat: RepeatIcon,
  settings: SettingsIcon,
  share: ShareIcon,
  sound: SoundIcon,
  theme: ThemeIcon,
  timetable: TimetableIcon,
  timetables: TimetablesIcon,
  touch: TouchIcon,
  tune: TuneIcon,
  undo: UndoIcon,
  voice: VoiceIcon,
  warning: WarningIcon,
  widgets: WidgetsIcon,
  zoom: ZoomIcon,
};

export type IconName = keyof typeof ICONS;
