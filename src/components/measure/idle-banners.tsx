import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Unlink from 'lucide-react-native/icons/unlink';
import { useStore } from 'zustand';
import { useStores } from '@/hooks/use-stores';
import { ALERT_WORDS } from '@/store/alert-store';
import { Banner } from '../banner';
import { NOT_SAVED_YET } from './meal-messages';

const REFUSALS = {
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

const INTERRUPTIONS = {
  linkLost: ALERT_WORDS.interruption.detail,
  appClosed: 'Chewell was closed during the meal.',
};

function Interruption() {
  const { log } = useStores();
  const { justEnded } = useStore(log);
  if (justEnded?.cause !== 'linkLost' && justEnded?.cause !== 'appClosed')
    return null;

  const view = () => {
    log.acknowledgeEnded();
    router.navigate(`/meal/${justEnded.id}`);
  };
  return (
    <Banner
      tone="firm"
      icon={Unlink}
      title={ALERT_WORDS.interruption.title}
      detail={`${INTERRUPTIONS[justEnded.cause]} Your chews up to then are saved.`}
      actions={[
        { label: 'View meal', onPress: view },
        { label: 'Dismiss', onPress: log.acknowledgeEnded },
      ]}
    />
  );
}

/** What went wrong with the last meal or command. */
export function IdleBanners() {
  const { sensor, saving, live } = useStores();
  const startFailed = useStore(live, (state) => state.startFailed);
  const refused = useStore(sensor, (state) =>
    startFailed ? 'start' : state.refused,
  );
  const { failing } = useStore(saving);
  return (
    <>
      {failing && (
        <Banner
          {...NOT_SAVED_YET}
          detail="Your last meal is waiting. Free some space on the phone, and do not close Chewell."
          actions={[{ label: 'Retry', onPress: saving.retryNow }]}
        />
      )}
      <Interruption />
      {refused && (
        <Banner tone="tooStrong" icon={CircleAlert} {...REFUSALS[refused]} />
      )}
    </>
  );
}
