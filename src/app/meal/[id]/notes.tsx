import { MealRoute } from '@/components/meal/meal-route';
import { NotesPage } from '@/components/meal/notes-page';

export default function MealNotesRoute() {
  return <MealRoute page={NotesPage} />;
}
