import Apple from 'lucide-react-native/icons/apple';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Utensils from 'lucide-react-native/icons/utensils';
import type { MealType } from '@/lib/meal';

const LOOKS = {
  breakfast: { name: 'Breakfast', icon: Sunrise },
  lunch: { name: 'Lunch', icon: Sun },
  dinner: { name: 'Dinner', icon: Moon },
  snack: { name: 'Snack', icon: Apple },
};

export function mealLook(type: MealType | null) {
  return type ? LOOKS[type] : { name: 'Meal', icon: Utensils };
}
