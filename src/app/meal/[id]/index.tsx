import { MealRoute } from '@/components/meal/meal-route';
import { DetailPage } from '@/components/meal/detail-page';

export default function MealDetailRoute() {
  return <MealRoute page={DetailPage} />;
}
