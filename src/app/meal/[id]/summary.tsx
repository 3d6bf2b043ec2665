import { MealRoute } from '@/components/meal/meal-route';
import { SummaryPage } from '@/components/meal/summary-page';

export default function MealSummaryRoute() {
  return <MealRoute page={SummaryPage} />;
}
