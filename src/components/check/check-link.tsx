import { router } from 'expo-router';
import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import { BetweenMealsRow } from '../between-meals-row';

export function CheckLink({ detail }: { detail: string }) {
  return (
    <BetweenMealsRow
      icon={AudioWaveform}
      title="Check the sensor"
      detail={detail}
      onPress={() => router.navigate('/sensor-check')}
    />
  );
}
