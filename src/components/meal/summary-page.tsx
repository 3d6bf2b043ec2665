import Timer from 'lucide-react-native/icons/timer';
import { View } from 'react-native';
import { useConfirmed } from '@/hooks/use-confirmed';
import { useStores } from '@/hooks/use-stores';
import { MEAL_CAP_MS } from '@/lib/live-meal';
import { isTooShort, targetGaps, type Meal } from '@/lib/meal';
import type { MealReport } from '@/store/meal-log';
import { SPACE } from '@/theme/space';
import { Banner } from '../banner';
import { WriteFailure } from '../failures';
import { FormExit } from '../form-exit';
import { Page } from '../page';
import { ButtonRow, PillButton } from '../pill-button';
import { Question } from '../question';
import { CheckSuggestion } from './check-suggestion';
import { MealFigures } from './meal-figures';
import { MealTitle } from './meal-title';
import { NotesFields, useNotesForm } from './notes-form';
import { ZoneShares } from './zone-shares';

function headline(meal: Meal) {
  const { secondsShort, paceOver } = targetGaps(meal);
  if (paceOver === null || isTooShort(meal)) return 'Meal finished';
  if (secondsShort === 0) return 'You took your time';
  return paceOver === 0 ? 'A nice, easy pace' : 'Meal finished';
}

export function SummaryPage({ report }: { report: MealReport }) {
  const { meal } = report;
  const { log } = useStores();
  const { control, saving } = useNotesForm(meal);
  const discarding = useConfirmed(() => log.remove(meal.id), {
    askAtOnce: isTooShort(meal),
  });
  const question = isTooShort(meal)
    ? {
        title: 'That was a very short meal',
        detail: 'It had under 30 seconds and fewer than 5 chews. Discard it?',
      }
    : {
        title: 'Discard this meal?',
        detail: 'It will be deleted. This cannot be undone.',
      };

  const footer = (
    <>
      <WriteFailure attempt={saving} />
      <WriteFailure attempt={discarding} title="The meal was not discarded" />
      <ButtonRow>
        <PillButton
          label="Discard"
          variant="outline"
          share={0.4}
          onPress={discarding.ask}
        />
        <PillButton label="Save" share={0.6} onPress={saving.submit} />
      </ButtonRow>
    </>
  );
  return (
    <Page footer={footer} gap={SPACE.gap}>
      <MealTitle meal={meal} title={headline(meal)} />
      {meal.endedAt - meal.startedAt >= MEAL_CAP_MS && (
        <Banner
          tone="quiet"
          icon={Timer}
          title="The meal ended by itself"
          detail="A meal can last up to 3 hours."
        />
      )}
      <MealFigures meal={meal} />
      <ZoneShares counts={report.zoneCounts} />
      <View>
        <CheckSuggestion report={report} />
        <NotesFields control={control} />
      </View>
      {discarding.asking && (
        <Question
          {...question}
          yes="Discard meal"
          no="Keep meal"
          destructive
          {...discarding.answers}
        />
      )}
      <FormExit
        unsaved={saving.unsaved}
        finished={saving.done || discarding.done}
      />
    </Page>
  );
}
