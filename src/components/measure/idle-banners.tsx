import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Unlink from 'lucide-react-native/icons/unlink';
import { useStore } from 'zustand';
import { useJustEnded, useStores } from '@/hooks/use-stores';
import { ALERT_WORDS } from '@/store/alert-store';
import { Banner } from '../banner';
import { NOT_SAVED_YET } from './meal-messages';

export const REFUSALS = {
  start: {
    title: 'The sensor did not start',
    detail: 'Switch it off and on, then try again.',
  },
  stop: {
    title: 'The sensor did not stop',
    detail: 'Nothing is lost. Switch it off to save its battery.',
  },
  battery: {
    title: 'The sensor did not answer',
    detail: 'Switch it off and on again.',
  },
};

function Interruption() {
  const { log } = useStores();
  const justEnded = useJustEnded();
  if (justEnded?.status !== 'interrupted') return null;

  const cause =
    justEnded.cause === 'appClosed'
      ? 'Chewell was closed during the meal.'
      : ALERT_WORDS.interruption.detail;
  const view = () => {
    log.acknowledgeEnded();
    router.navigate(`/meal/${justEnded.id}`);
  };
  return (
    <Banner
      announced
      tone="firm"
      icon={Unlink}
      title={ALERT_WORDS.interruption.title}
      detail={`${cause} Your chews up to then are saved.`}
      actions={[
        { label: 'View meal', onPress: view },
        { label: 'Dismiss', onPress: log.acknowledgeEnded },
      ]}
    />
  );
}

/** What went wrong with the last meal or command. */
export function IdleBanners() {
  const { sensor, saveQueue, live } = useStores();
  const startFailed = useStore(live, (state) => state.startFailed);
  const refused = useStore(sensor, (state) =>
    startFailed ? 'start' : state.refused,
  );
  const { failing } = useStore(saveQueue);
  return (
    <>
      {failing && (
        <Banner
          {...NOT_SAVED_YET}
          detail="Your last meal is waiting. Free some space on the phone, and do not close Chewell."
          actions={[{ label: 'Retry', onPress: saveQueue.retryNow }]}
        />
      )}
      <Interruption />
      {refused && (
        <Banner
          announced
          tone="tooStrong"
          icon={CircleAlert}
          {...REFUSALS[refused]}
        />
      )}
    </>
  );
}
