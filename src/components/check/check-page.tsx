import Bandage from 'lucide-react-native/icons/bandage';
import Hand from 'lucide-react-native/icons/hand';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useStores } from '@/hooks/use-stores';
import type { Profile } from '@/lib/profile';
import { SIGNAL_LIMITS } from '@/lib/signal-limits';
import { sensorObstacle } from '@/store/sensor-obstacle';
import { BackBar } from '../back-bar';
import { DiscRow } from '../disc-row';
import { TempleDrawing } from '../drawings/sensor-drawings';
import { Figure } from '../figures';
import { Group, PageTitle } from '../headings';
import { layout } from '../layout';
import { REFUSALS } from '../measure/idle-banners';
import { ObstacleBanner } from '../measure/obstacle-banner';
import { Page } from '../page';
import { PillButton } from '../pill-button';
import { CheckChews } from './check-chews';
import { CheckPassed } from './check-passed';

const OPENINGS = {
  first: {
    title: 'Check the sensor',
    detail:
      'Take a bite and chew ten times, as easily as you usually do. This is not saved as a meal.',
  },
  tooFewChews: {
    title: 'Some chews were missed',
    detail: `Too few came through in ${SIGNAL_LIMITS.check.withinMs / 1000} seconds.`,
  },
  tooWeak: {
    title: 'The signal is very weak',
    detail: 'The plate may be beside the chewing muscle.',
  },
  saturated: {
    title: 'The signal is off the scale',
    detail: 'The plate may be loose.',
  },
  linkLost: {
    title: 'The check stopped',
    detail: 'The connection to the sensor was lost.',
  },
  refused: REFUSALS.start,
};

function PlacementHelp() {
  return (
    <Group label="Placing the plate">
      <DiscRow
        icon={Hand}
        title="Find the muscle"
        detail="Bite gently and feel your temple move"
      />
      <DiscRow
        icon={Sparkles}
        title="Clean, dry skin"
        detail="Clear of hair and cream"
      />
      <DiscRow
        icon={Bandage}
        title="A fresh plate"
        detail="Press it flat all the way round"
      />
    </Group>
  );
}

export function CheckPage({ profile }: { profile: Profile }) {
  const { check, sensor } = useStores();
  const { listening, raws, result } = useStore(check);
  const obstacle = useStore(sensor, sensorObstacle);
  const { height } = useWindowDimensions();
  const failure =
    result && result.kind !== 'good' ? OPENINGS[result.kind] : undefined;

  useEffect(() => check.leave, [check]);
  useAnnouncement(failure?.title);

  if (result?.kind === 'good')
    return <CheckPassed profile={profile} raws={raws} signal={result} />;

  if (listening) {
    return (
      <Page header={<BackBar />}>
        <PageTitle
          above={profile.name}
          title="Chew ten times"
          below="Nice and easy, as you usually do."
        />
        <Figure
          label="Chews"
          value={`${raws.length} of ${SIGNAL_LIMITS.check.chews}`}
          size="largeFigure"
        />
        <CheckChews raws={raws} />
      </Page>
    );
  }

  const { title, detail } = failure ?? OPENINGS.first;
  const start = (
    <PillButton
      label={failure ? 'Try again' : 'Start the check'}
      disabled={obstacle !== null}
      onPress={() => void check.start()}
    />
  );
  return (
    <Page header={<BackBar />} footer={start}>
      <PageTitle above={profile.name} title={title} below={detail} />
      {obstacle ? (
        <ObstacleBanner obstacle={obstacle} />
      ) : (
        <View style={[layout.grow, layout.centered]}>
          <TempleDrawing size={height * 0.22} />
        </View>
      )}
      <PlacementHelp />
    </Page>
  );
}
