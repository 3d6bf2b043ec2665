import { SectionList, StyleSheet, View } from 'react-native';
import { useHistory } from '@/hooks/meal-queries';
import { goToMeasure } from '@/hooks/navigation';
import { useToday } from '@/hooks/use-stores';
import type { Day } from '@/lib/calendar';
import { formatCount, formatNearDay } from '@/lib/format';
import type { Meal } from '@/lib/meal';
import type { Profile } from '@/lib/profile';
import { figuresOf } from '@/lib/stats';
import { SPACE } from '@/theme/space';
import { PlaceSettingDrawing } from '../drawings/table-drawings';
import { ReadFailure, WhenRead } from '../failures';
import { Group, PageTitle } from '../headings';
import { layout } from '../layout';
import { SafePage } from '../page';
import { PicturedMessage } from '../pictured-message';
import { MealRow } from './meal-row';

function byDay(meals: Meal[]) {
  const days: { key: Day; data: Meal[] }[] = [];
  for (const meal of meals) {
    if (days.at(-1)?.key !== meal.day) days.push({ key: meal.day, data: [] });
    days.at(-1)?.data.push(meal);
  }
  return days;
}

export function NoMealsYet() {
  return (
    <PicturedMessage
      drawing={PlaceSettingDrawing}
      title="No meals yet — start one from Measure."
      action={{ label: 'Go to Measure', onPress: goToMeasure }}
    />
  );
}

export function HistoryList({ profile }: { profile: Profile }) {
  const today = useToday();
  const history = useHistory(profile.id);

  function loadMore() {
    if (history.hasNextPage && !history.isFetching && !history.isError)
      void history.fetchNextPage();
  }

  return (
    <SafePage inTabs>
      <SectionList
        // After a failed refresh the old rows may show a meal that is gone.
        sections={history.isRefetchError ? [] : byDay(history.data ?? [])}
        keyExtractor={(meal) => meal.id}
        renderItem={({ item }) => <MealRow meal={item} />}
        renderSectionHeader={({ section }) => (
          <View style={styles.day}>
            <Group
              label={formatNearDay(section.key, today)}
              aside={formatCount(figuresOf(section.data).chews ?? 0, 'chew')}
            />
          </View>
        )}
        stickySectionHeadersEnabled={false}
        initialNumToRender={18}
        onEndReached={loadMore}
        ListHeaderComponent={<PageTitle above={profile.name} title="History" />}
        ListHeaderComponentStyle={styles.title}
        ListEmptyComponent={
          <WhenRead query={history}>{() => <NoMealsYet />}</WhenRead>
        }
        ListFooterComponent={
          history.isFetchNextPageError ? (
            <ReadFailure onRetry={history.fetchNextPage} />
          ) : null
        }
        contentContainerStyle={[layout.column, styles.content]}
      />
    </SafePage>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingVertical: SPACE.inset },
  title: { paddingBottom: SPACE.tight },
  day: { paddingTop: SPACE.inset },
});
