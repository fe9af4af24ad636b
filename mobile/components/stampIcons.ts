import type { StampIcon } from '@pipfold/domain/stamps/model';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Coffee from 'lucide-react-native/icons/coffee';
import Croissant from 'lucide-react-native/icons/croissant';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import IceCreamCone from 'lucide-react-native/icons/ice-cream-cone';
import Leaf from 'lucide-react-native/icons/leaf';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Pizza from 'lucide-react-native/icons/pizza';
import Scissors from 'lucide-react-native/icons/scissors';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Star from 'lucide-react-native/icons/star';

export const stampIcons: Record<StampIcon, LucideIcon> = {
  coffee: Coffee,
  croissant: Croissant,
  pizza: Pizza,
  iceCream: IceCreamCone,
  leaf: Leaf,
  scissors: Scissors,
  sparkles: Sparkles,
  dumbbell: Dumbbell,
  bag: ShoppingBag,
  book: BookOpen,
  paw: PawPrint,
  star: Star,
};
