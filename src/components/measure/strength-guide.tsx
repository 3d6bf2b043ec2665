import Leaf from 'lucide-react-native/icons/leaf';
import Gauge from 'lucide-react-native/icons/gauge';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { WARNING_LEVELS, zoneRanges } from '@/lib/strength';
import { BackBar } from '../back-bar';
import { DiscRow } from '../disc-row';
import { Group, PageTitle } from '../headings';
import { Page } from '../page';
import { levelRow } from '../profile/level-picker';
import { ZONE_NAMES } from '../strength-words';
import { Words } from '../words';

export function StrengthGuide({ threshold }: { threshold: number }) {
  const { firm } = zoneRanges(threshold);
  return (
    <Page header={<BackBar />}>
      <PageTitle
        title="What is strength?"
        below="How hard your chewing muscle works, from 0 to 100. It is not bite force, and it is not a diagnosis."
      />
      <Group label="Your zones">
        <DiscRow
          icon={Leaf}
          tone="gentle"
          title={ZONE_NAMES.gentle}
          detail={`Under ${firm.from}`}
        />
        <DiscRow
          icon={Gauge}
          tone="firm"
          title={ZONE_NAMES.firm}
          detail={`${firm.from} to ${firm.to - 1}`}
        />
        <DiscRow
          icon={TriangleAlert}
          tone="tooStrong"
          title={ZONE_NAMES.tooStrong}
          detail={`${threshold} or more. Warns at most once in 10 seconds.`}
        />
      </Group>
      <Group label="Warning levels">
        {WARNING_LEVELS.map((level) => (
          <DiscRow key={level} {...levelRow(level)} />
        ))}
      </Group>
      <Group label="Your number is your own">
        <Words>
          The same bite reads differently on each person, and moves with where
          the plate sits. Between meals, “Check the sensor” finds the level that
          suits you.
        </Words>
      </Group>
    </Page>
  );
}
