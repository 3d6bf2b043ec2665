import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useLiveMeal } from '@/hooks/use-live-meal';
import { useStores } from '@/hooks/use-stores';
import { useTextRoom } from '@/hooks/use-text-room';
import { SPACE } from '@/theme/space';
import { Banner } from '../banner';
import { layout } from '../layout';
import { mealMessage, NOT_SAVED_YET, WARNING_BANNERS } from './meal-messages';

/** A banner's height with one line of detail, and with two. */
const HEIGHT = { roomy: 66, narrow: 86 };

/** One place of one height for warnings and hints, so that the screen never jumps. */
export function MessageSlot() {
  const { alerts, saveQueue, sensor } = useStores();
  const { narrow, fontScale } = useTextRoom();
  const { showing } = useStore(alerts);
  const troubles = {
    notSaved: useStore(saveQueue).failing,
    radioOff: useStore(sensor, ({ radio }) => radio === 'off'),
    batteryRefused: useStore(sensor, ({ refused }) => refused === 'battery'),
  };
  const message = useLiveMeal((meal) => mealMessage(meal, troubles));
  const linkLost = useLiveMeal((meal) => meal.linkLostAt !== null);
  useAnnouncement(
    linkLost ? 'Meal paused. Reconnecting to the sensor.' : undefined,
  );
  useAnnouncement(troubles.notSaved ? NOT_SAVED_YET.title : undefined);
  const minHeight = (narrow ? HEIGHT.narrow : HEIGHT.roomy) * fontScale;

  return (
    <View style={[styles.slot, { minHeight }]}>
      {showing.length === 0 && message && (
        <Banner {...message} style={layout.grow} />
      )}
      {showing.map((warning) =>
        showing.length === 1 ? (
          <Banner
            key={warning}
            {...WARNING_BANNERS[warning]}
            style={layout.grow}
          />
        ) : (
          <Banner
            key={warning}
            {...WARNING_BANNERS[warning]}
            detail={undefined}
            style={styles.half}
          />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { gap: SPACE.hair },
  half: { flexGrow: 1, paddingVertical: 0 },
});
