import Building from 'lucide-react-native/icons/building';
import Fuel from 'lucide-react-native/icons/fuel';
import Receipt from 'lucide-react-native/icons/receipt-text';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Users from 'lucide-react-native/icons/users';

export const CATEGORY_ICONS = {
  fuel: Fuel,
  rent: Building,
  salary: Users,
  supplies: ShoppingBag,
  other: Receipt,
};
