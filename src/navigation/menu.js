import Banknote from 'lucide-react-native/icons/banknote';
import Bell from 'lucide-react-native/icons/bell';
import Boxes from 'lucide-react-native/icons/boxes';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Printer from 'lucide-react-native/icons/printer';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Send from 'lucide-react-native/icons/send';
import Settings from 'lucide-react-native/icons/settings';
import Truck from 'lucide-react-native/icons/truck';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserCheck from 'lucide-react-native/icons/user-check';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import { canOpenRoute } from './routeAccess';

const MENU = {
  operations: {
    Shipments: Boxes,
    Batches: Truck,
    Assignments: UserCheck,
    Returns: Undo2,
  },
  money: {
    Payments: Banknote,
    Wallet,
    Expenses: ReceiptText,
    DriverCash: HandCoins,
  },
  management: {
    DayClose: CalendarCheck,
    Payouts: Send,
    Employees: Users,
    Reports: ChartColumn,
  },
  phone: {
    Notifications: Bell,
    PrinterSettings: Printer,
    Sync: RefreshCw,
    Settings,
  },
};

/** Returns the non-empty groups of `{route, icon}` that `user` may open. */
export function getMenuGroups(user) {
  return Object.entries(MENU)
    .map(([name, iconsByRoute]) => ({
      name,
      items: Object.entries(iconsByRoute)
        .filter(([route]) => canOpenRoute(user, route))
        .map(([route, icon]) => ({ route, icon })),
    }))
    .filter(group => group.items.length > 0);
}
