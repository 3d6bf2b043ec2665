import type { MealReport } from '@/store/meal-log';
import { FormPage } from '../form-page';
import { MealTitle } from './meal-title';
import { NotesFields, useNotesForm } from './notes-form';

export function NotesPage({ report: { meal } }: { report: MealReport }) {
  const { control, saving } = useNotesForm(meal);
  return (
    <FormPage saving={saving}>
      <MealTitle meal={meal} title="Meal type and note" />
      <NotesFields control={control} />
    </FormPage>
  );
}
