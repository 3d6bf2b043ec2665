import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useLastMeal } from '@/hooks/meal-queries';
import { useActiveProfile, useStores, useToday } from '@/hooks/use-stores';
import { startMinute } from '@/lib/calendar';
import {
  formatCount,
  formatLength,
  formatShortDate,
  formatTime,
} from '@/lib/format';
import { sensorObstacle } from '@/store/sensor-obstacle';
import { SPACE } from '@/theme/space';
import { CheckLink } from '../check/check-link';
import { LinkRow } from '../disc-row';
import { PlaceSettingDrawing } from '../drawings/table-drawings';
import { ReadFailure } from '../failures';
import { PageTitle } from '../headings';
import { mealLook } from '../meal/meal-types';
import { Page } from '../page';
import { PicturedMessage } from '../pictured-message';
import { IdleBanners } from './idle-banners';
import { MeasureButton } from './measure-button';
import { MeasureHeader } from './measure-header';
import { ObstacleBanner } from './obstacle-banner';
import { PlateReminder } from './plate-reminder';

function LastMeal({ profileId }: { profileId: string }) {
  const today = useToday();
  const { data: meal, isError, refetch } = useLastMeal(profileId);
  if (isError) return <ReadFailure onRetry={refetch} />;
  if (!meal) return null;

  const { name, icon } = mealLook(meal.mealType);
  const when =
    meal.day === today
      ? formatTime(startMinute(meal))
      : formatShortDate(meal.day);
  return (
    <LinkRow
      icon={icon}
      title={meal.mealType ? `Last meal: ${name}` : 'Last meal'}
      detail={`${when} · ${formatLength(meal.activeSeconds)} · ${formatCount(meal.totalChews, 'chew')}`}
      onPress={() => router.navigate(`/meal/${meal.id}`)}
    />
  );
}

function NotificationOffer() {
  const { notifications } = useStores();
  const { access, asked } = useStore(notifications);
  if (access !== 'askable' || asked) return null;
  return (
    <LinkRow
      icon={Bell}
      title="Allow notifications"
      detail="Get warnings while the phone is locked"
      onPress={() => void notifications.ask()}
    />
  );
}

export function IdlePage() {
  const profile = useActiveProfile();
  const obstacle = useStore(useStores().sensor, sensorObstacle);
  const ready = obstacle === null;

  if (!profile) {
    return (
      <Page inTabs>
        <PicturedMessage
          drawing={PlaceSettingDrawing}
          title="Who is eating?"
          detail="Add a profile to measure a meal."
          action={{
            label: 'Add a profile',
            onPress: () => router.navigate('/profile/new'),
          }}
        />
      </Page>
    );
  }
  return (
    <Page inTabs header={<MeasureHeader />} gap={SPACE.inset}>
      <View style={styles.title}>
        <PageTitle title={ready ? 'Ready when you are' : 'Almost ready'} />
      </View>
      <IdleBanners />
      <View style={styles.stage}>
        <MeasureButton profile={profile} />
      </View>
      {obstacle && <ObstacleBanner obstacle={obstacle} />}
      <PlateReminder />
      <View>
        {ready && <NotificationOffer />}
        {ready && <CheckLink detail="Ten chews show that it reads well" />}
        <LastMeal profileId={profile.id} />
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: SPACE.gap },
  stage: { flexGrow: 1, justifyContent: 'center' },
});
