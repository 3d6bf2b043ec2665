import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import Unlink from 'lucide-react-native/icons/unlink';
import { View } from 'react-native';
import { useGoBack } from '@/hooks/navigation';
import { useConfirmed } from '@/hooks/use-confirmed';
import { useStores } from '@/hooks/use-stores';
import type { MealReport } from '@/store/meal-log';
import { SPACE } from '@/theme/space';
import { BackBar } from '../back-bar';
import { Banner } from '../banner';
import { LinkRow } from '../disc-row';
import { WriteFailure } from '../failures';
import { Page } from '../page';
import { Question } from '../question';
import { RoundButton } from '../round-button';
import { Rule } from '../rule';
import { CheckSuggestion } from './check-suggestion';
import { MealChart } from './meal-chart';
import { MealFigures } from './meal-figures';
import { MealTitle } from './meal-title';
import { mealLook } from './meal-types';
import { ZoneShares } from './zone-shares';

export function DetailPage({ report }: { report: MealReport }) {
  const { meal } = report;
  const { log } = useStores();
  const goBack = useGoBack();
  const deleting = useConfirmed(() => log.remove(meal.id).then(goBack));
  const { name } = mealLook(meal.mealType);
  const notes = [meal.mealType && name, meal.note].filter(Boolean).join(' · ');

  const header = (
    <BackBar>
      <RoundButton icon={Trash} label="Delete meal" onPress={deleting.ask} />
    </BackBar>
  );
  return (
    <Page header={header} gap={SPACE.gap}>
      <WriteFailure attempt={deleting} title="The meal was not deleted" />
      <MealTitle meal={meal} title={name} />
      {meal.status === 'interrupted' && (
        <Banner
          tone="quiet"
          icon={Unlink}
          title="Interrupted"
          detail="This is the meal up to where it stopped."
        />
      )}
      <MealFigures meal={meal} />
      <Rule />
      <MealChart report={report} />
      <ZoneShares counts={report.zoneCounts} />
      <View>
        <CheckSuggestion report={report} />
        <LinkRow
          icon={Pencil}
          title="Meal type and note"
          detail={notes || 'Not set'}
          onPress={() => router.navigate(`/meal/${meal.id}/notes`)}
        />
      </View>
      {deleting.asking && (
        <Question
          title="Delete this meal?"
          detail="It leaves History and Stats. This cannot be undone."
          yes="Delete"
          destructive
          {...deleting.answers}
        />
      )}
    </Page>
  );
}
