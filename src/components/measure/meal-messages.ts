import BatteryWarning from 'lucide-react-native/icons/battery-warning';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Leaf from 'lucide-react-native/icons/leaf';
import Pause from 'lucide-react-native/icons/pause';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { doubtsPlate, type LiveMeal } from '@/lib/live-meal';
import {
  cannotUnderstandSensor,
  gaugeStrength,
  isTooFast,
  reconnectSecondsLeft,
} from '@/lib/live-readings';
import { zoneOf } from '@/lib/strength';
import { ALERT_WORDS, type Warning } from '@/store/alert-store';
import type { BannerWords } from '../banner';

export const WARNING_BANNERS: Record<Warning, BannerWords> = {
  strongChew: {
    ...ALERT_WORDS.strongChew,
    tone: 'tooStrong',
    icon: TriangleAlert,
  },
  lowBattery: { ...ALERT_WORDS.lowBattery, tone: 'firm', icon: BatteryWarning },
};

export const NOT_SAVED_YET: BannerWords = {
  tone: 'firm',
  icon: HardDrive,
  title: 'Not saved yet',
  detail: 'Keep Chewell open. We keep trying.',
};

function hint(title: string, detail: string): BannerWords {
  return { tone: 'quiet', icon: CircleQuestionMark, title, detail };
}

function kindWord(title: string, detail: string): BannerWords {
  return { tone: 'gentle', icon: Leaf, title, detail };
}

function encouragement(meal: LiveMeal): BannerWords {
  if (meal.tally.totalChews === 0) {
    return kindWord('Enjoy your meal', 'Each chew shows up here.');
  }
  if (zoneOf(gaugeStrength(meal) ?? 0, meal.setup.threshold) === 'tooStrong') {
    return kindWord('Easy does it', 'Small bites are easier to chew.');
  }
  return isTooFast(meal)
    ? kindWord('Take your time', 'Rest your fork between bites.')
    : kindWord('Nice and steady', 'Keep this easy pace.');
}

interface Troubles {
  radioOff: boolean;
  notSaved: boolean;
  batteryRefused: boolean;
}

/** What the live screen says while no warning shows, most pressing first. */
export function mealMessage(meal: LiveMeal, troubles: Troubles): BannerWords {
  const secondsLeft = reconnectSecondsLeft(meal);
  if (secondsLeft !== null) {
    const title = `Reconnecting, ${secondsLeft} s left`;
    return troubles.radioOff
      ? {
          tone: 'firm',
          icon: BluetoothOff,
          title,
          detail: 'Meal paused. Turn on Bluetooth.',
        }
      : {
          tone: 'firm',
          icon: BluetoothSearching,
          title,
          detail: 'Meal paused. Stay near the phone.',
        };
  }
  if (troubles.notSaved) return NOT_SAVED_YET;
  if (meal.pausedByWearer) {
    return {
      tone: 'quiet',
      icon: Pause,
      title: 'Meal paused',
      detail: 'Time and chews are not counted.',
    };
  }
  if (cannotUnderstandSensor(meal)) {
    return hint('Sensor cannot be understood', 'Switch it off and on again.');
  }
  if (doubtsPlate(meal))
    return hint('Still eating?', 'Check that the plate is stuck on.');
  if (troubles.batteryRefused) {
    return hint('No battery report', 'Your chews are still counted.');
  }
  return encouragement(meal);
}
