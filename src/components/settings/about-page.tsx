import Constants from 'expo-constants';
import { router } from 'expo-router';
import Gauge from 'lucide-react-native/icons/gauge';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRound from 'lucide-react-native/icons/user-round';
import { View } from 'react-native';
import { NO_VALUE } from '@/lib/format';
import { BackBar } from '../back-bar';
import { DiscRow, LinkRow } from '../disc-row';
import { PlaceSettingDrawing } from '../drawings/table-drawings';
import { PageTitle } from '../headings';
import { layout } from '../layout';
import { Page } from '../page';

export function AboutPage() {
  return (
    <Page header={<BackBar />}>
      <View style={layout.centered}>
        <PlaceSettingDrawing size={160} />
      </View>
      <PageTitle
        above={`Version ${Constants.expoConfig?.version ?? NO_VALUE}`}
        title="Chewell"
        below="Counts your chews, and helps you eat slowly and gently."
      />
      <View>
        <DiscRow
          icon={ShieldCheck}
          title="Everything stays on this phone"
          detail="There is no account and no cloud backup, so meals do not move to a new phone."
        />
        <DiscRow
          icon={UserRound}
          title="For ages 6 and up"
          detail="An adult should help a child with the sensor."
        />
        <DiscRow
          icon={HeartPulse}
          title="Not medical advice"
          detail="If chewing hurts, talk to a dentist or a doctor."
        />
        <LinkRow
          icon={Gauge}
          title="What is strength?"
          onPress={() => router.navigate('/strength')}
        />
      </View>
    </Page>
  );
}
