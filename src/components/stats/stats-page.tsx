import Undo from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { usePeriodMeals } from '@/hooks/meal-queries';
import { useActiveProfile, useStores, useToday } from '@/hooks/use-stores';
import type { Day } from '@/lib/calendar';
import {
  includesDay,
  isJustDay,
  periodAround,
  type Period,
  type PeriodKind,
} from '@/lib/periods';
import type { Profile } from '@/lib/profile';
import { periodStats } from '@/lib/stats';
import { SPACE } from '@/theme/space';
import { BarsDrawing } from '../drawings/table-drawings';
import { WhenRead } from '../failures';
import { PageTitle } from '../headings';
import { layout } from '../layout';
import { Page } from '../page';
import { PicturedMessage } from '../pictured-message';
import { PillButton } from '../pill-button';
import { Rule } from '../rule';
import { HeadlineFigures } from './headline-figures';
import { KindSwitch, PeriodStepper } from './period-picker';
import { StatsCharts } from './stats-charts';

function EmptyPeriod() {
  return (
    <PicturedMessage
      drawing={BarsDrawing}
      title="No data for this period."
      detail="Meals that you measure add up here."
    />
  );
}

function PeriodReport({
  profile,
  period,
}: {
  profile: Profile;
  period: Period;
}) {
  const day = useToday();
  // Only today's comparison moves with the minute.
  const followsMinute = isJustDay(period, day);
  const minuteOfDay = useStore(useStores().today, (now) =>
    followsMinute ? now.minuteOfDay : 0,
  );
  return (
    <WhenRead query={usePeriodMeals(profile.id, period)}>
      {(meals) => {
        const stats = periodStats(period, meals, { day, minuteOfDay });
        if (stats.mealCount === 0) return <EmptyPeriod />;
        return (
          <>
            <HeadlineFigures stats={stats} />
            <StatsCharts
              profile={profile}
              kind={period.kind}
              columns={stats.columns}
            />
          </>
        );
      }}
    </WhenRead>
  );
}

export function StatsPage() {
  const profile = useActiveProfile();
  const today = useToday();
  const [kind, setKind] = useState<PeriodKind>('week');
  // Null follows today, also past midnight.
  const [chosenDay, setChosenDay] = useState<Day | null>(null);
  const period = periodAround(
    kind,
    chosenDay !== null && chosenDay < today ? chosenDay : today,
  );

  return (
    <Page inTabs gap={SPACE.gap}>
      <View style={styles.title}>
        <View style={layout.fill}>
          <PageTitle above={profile?.name} title="Stats" />
        </View>
        {!includesDay(period, today) && (
          <PillButton
            label="Today"
            icon={Undo}
            variant="bare"
            onPress={() => setChosenDay(null)}
          />
        )}
      </View>
      <KindSwitch value={kind} onChange={setKind} />
      <PeriodStepper
        period={period}
        onChange={(next) =>
          setChosenDay(includesDay(next, today) ? null : next.first)
        }
      />
      <Rule />
      {profile ? (
        <PeriodReport
          key={`${profile.id} ${kind} ${period.first}`}
          profile={profile}
          period={period}
        />
      ) : (
        <EmptyPeriod />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  title: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    marginRight: -SPACE.gap,
  },
});
