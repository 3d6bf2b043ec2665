import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useGoBack } from '@/hooks/navigation';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useAttempt } from '@/hooks/use-attempt';
import { useStores } from '@/hooks/use-stores';
import { formatNumber } from '@/lib/format';
import type { Profile } from '@/lib/profile';
import type { GoodSignal } from '@/lib/sensor-check';
import { THRESHOLDS } from '@/lib/strength';
import { BackBar } from '../back-bar';
import { Banner } from '../banner';
import { WriteFailure } from '../failures';
import { Figure } from '../figures';
import { PageTitle } from '../headings';
import { Page } from '../page';
import { PillButton } from '../pill-button';
import { LEVEL_NAMES } from '../strength-words';
import { CheckChews } from './check-chews';

interface CheckPassedProps {
  profile: Profile;
  raws: number[];
  signal: GoodSignal;
}

export function CheckPassed({ profile, raws, signal }: CheckPassedProps) {
  const { household } = useStores();
  const { usualStrength, level, warnsOften } = signal;
  const goBack = useGoBack();
  const choosing = useAttempt(() =>
    household.edit(profile.id, { warningLevel: level }),
  );
  const inUse = profile.warningLevel === level;
  const name = LEVEL_NAMES[level];
  useAnnouncement('The sensor reads well');

  const footer = (
    <>
      <WriteFailure attempt={choosing} />
      {!inUse && <PillButton label={`Use ${name}`} onPress={choosing.run} />}
      <PillButton
        label={inUse ? 'Done' : `Keep ${LEVEL_NAMES[profile.warningLevel]}`}
        variant={inUse ? 'solid' : 'outline'}
        onPress={goBack}
      />
    </>
  );
  return (
    <Page header={<BackBar />} footer={footer}>
      <PageTitle above={profile.name} title="The sensor reads well" />
      <Figure
        label="Your usual strength"
        value={formatNumber(usualStrength)}
        size="largeFigure"
      />
      <Banner
        tone={warnsOften ? 'firm' : 'gentle'}
        icon={inUse ? CircleCheck : Info}
        title={
          inUse ? `Your warning level is ${name}` : `${name} suits you best`
        }
        detail={
          warnsOften
            ? 'Even on High, warnings will be frequent. Moving the plate a little may lower the readings.'
            : `This warning level starts at ${THRESHOLDS[level]}, well above your usual chew.`
        }
      />
      <CheckChews raws={raws} />
    </Page>
  );
}
