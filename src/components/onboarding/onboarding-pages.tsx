import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBackButton } from '@/hooks/navigation';
import { useStores } from '@/hooks/use-stores';
import { useTextRoom } from '@/hooks/use-text-room';
import { SPACE } from '@/theme/space';
import {
  BluetoothDrawing,
  ChargingDrawing,
  TempleDrawing,
} from '../drawings/sensor-drawings';
import { SaveButton } from '../form-page';
import { PageTitle } from '../headings';
import { Page } from '../page';
import { PillButton } from '../pill-button';
import { useWearerForm, WearerFields } from '../profile/wearer-form';
import { StepBar } from './step-bar';

const LESSONS = [
  {
    drawing: ChargingDrawing,
    above: 'Welcome to Chewell',
    title: 'Charge your sensor',
    below:
      'It counts your chews and helps you eat slowly and gently. One charge lasts about 10 hours. For ages 6 and up.',
  },
  {
    drawing: TempleDrawing,
    title: 'Stick a fresh plate on your temple',
    below:
      'Bite gently and feel where the muscle moves. Choose clean, dry skin clear of hair. Each skin plate is for one meal.',
  },
  {
    drawing: BluetoothDrawing,
    title: 'Keep Bluetooth on',
    below:
      'Lay the phone beside you while you eat. Your meals stay on this phone, and nothing is sent anywhere.',
  },
];

function Lesson({ drawing: Picture, ...words }: (typeof LESSONS)[number]) {
  const { short } = useTextRoom();
  return (
    <>
      <View style={[styles.picture, !short && styles.roomy]}>
        <Picture size={short ? 190 : 300} />
      </View>
      <PageTitle {...words} />
    </>
  );
}

export function OnboardingPages() {
  const [step, setStep] = useState(0);
  // Held here, so that typing survives a look back at the lessons.
  const { control, saving } = useWearerForm(useStores().household.add);
  const lesson = LESSONS[step];
  const stepBack = step > 0 ? () => setStep(step - 1) : null;
  useBackButton(stepBack);

  const header = (
    <StepBar step={step + 1} steps={LESSONS.length + 1} onBack={stepBack} />
  );
  if (lesson) {
    return (
      <Page
        key={step}
        header={header}
        footer={
          <PillButton label="Continue" onPress={() => setStep(step + 1)} />
        }
      >
        <Lesson {...lesson} />
      </Page>
    );
  }

  return (
    <Page
      header={header}
      footer={<SaveButton label="Save profile" saving={saving} />}
    >
      <PageTitle
        title="Who will wear it?"
        below="Anyone aged 6 or older. You can add more people later."
      />
      <WearerFields control={control} />
    </Page>
  );
}

const styles = StyleSheet.create({
  picture: { alignItems: 'center' },
  roomy: { paddingTop: 2 * SPACE.section, paddingBottom: SPACE.section },
});
