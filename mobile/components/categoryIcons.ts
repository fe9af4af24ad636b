import type { Category } from '@pipfold/domain/channels/model';
import type { LucideIcon } from 'lucide-react-native';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Scissors from 'lucide-react-native/icons/scissors';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Store from 'lucide-react-native/icons/store';
import Utensils from 'lucide-react-native/icons/utensils';
import Wrench from 'lucide-react-native/icons/wrench';

export const categoryIcons: Record<Category, LucideIcon> = {
  food: Utensils,
  beauty: Scissors,
  retail: ShoppingBag,
  fitness: Dumbbell,
  services: Wrench,
  other: Store,
};
