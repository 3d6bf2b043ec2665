import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { useSavedForm } from '@/hooks/use-saved-form';
import { useStores } from '@/hooks/use-stores';
import { MEAL_TYPES, type Meal, type MealType } from '@/lib/meal';
import { NOTE_LIMIT, noteProblem, tidy } from '@/lib/typed-input';
import { LinkRow, RadioRow } from '../disc-row';
import { Sheet } from '../sheet';
import { TextField } from '../text-field';
import { mealLook } from './meal-types';

interface TypedNotes {
  mealType: MealType | null;
  note: string;
}

function typeName(type: MealType | null) {
  return type ? mealLook(type).name : 'Not set';
}

export function useNotesForm(meal: Meal) {
  const { log } = useStores();
  return useSavedForm<TypedNotes>(
    { mealType: meal.mealType, note: meal.note ?? '' },
    async (typed) => {
      const notes = {
        mealType: typed.mealType,
        note: tidy(typed.note) || null,
      };
      // With nothing to add, Save leaves even on a full disk.
      if (notes.mealType === meal.mealType && notes.note === meal.note) return;
      await log.saveNotes(meal.id, notes);
    },
  );
}

export function NotesFields({ control }: { control: Control<TypedNotes> }) {
  const { value: chosen, onChange } = useController({
    control,
    name: 'mealType',
  }).field;
  const [choosing, setChoosing] = useState(false);

  function choose(type: MealType | null) {
    onChange(type);
    setChoosing(false);
  }

  return (
    <View>
      <LinkRow
        icon={mealLook(chosen).icon}
        title="Meal type"
        detail={typeName(chosen)}
        onPress={() => setChoosing(true)}
      />
      <TextField
        control={control}
        name="note"
        label="Note"
        placeholder="Add a note"
        problem={noteProblem}
        limit={NOTE_LIMIT}
        multiline
      />
      {choosing && (
        <Sheet title="Meal type" onClose={() => setChoosing(false)}>
          {[...MEAL_TYPES, null].map((type) => (
            <RadioRow
              key={typeName(type)}
              icon={mealLook(type).icon}
              title={typeName(type)}
              checked={type === chosen}
              onPress={() => choose(type)}
            />
          ))}
        </Sheet>
      )}
    </View>
  );
}
