import { Circle, Path, Rect } from 'react-native-svg';
import { DRAWING } from '@/theme/palette';
import { Drawing, SensorShape, type DrawingProps } from './drawing';

const CABLE = 'M112 190v32c0 36 76 6 76 46v40';

export function ChargingDrawing({ size }: DrawingProps) {
  return (
    <Drawing size={size}>
      <Path d={CABLE} strokeWidth={13} />
      <Path d={CABLE} strokeWidth={6.6} stroke={DRAWING.white} />
      <Rect x={97} y={176} width={30} height={38} rx={8} fill={DRAWING.green} />
      <SensorShape x={112} y={122} width={72} />
      <Rect x={195} y={72} width={22} height={14} rx={4} fill={DRAWING.white} />
      <Rect
        x={178}
        y={82}
        width={56}
        height={94}
        rx={13}
        fill={DRAWING.white}
      />
      <Rect
        x={186}
        y={102}
        width={40}
        height={66}
        rx={7}
        fill={DRAWING.green}
        stroke="none"
      />
      <Path
        d="M211 110l-19 28h13l-4 22 19-29h-13z"
        fill={DRAWING.amber}
        strokeWidth={2.6}
      />
      <Path
        d="M246 74l10-10M252 98h14M58 86l-12-6M54 112H40"
        stroke={DRAWING.green}
        strokeWidth={4}
      />
    </Drawing>
  );
}

export function TempleDrawing({ size }: DrawingProps) {
  return (
    <Drawing size={size}>
      <Path
        d="M52 304c4-34 38-50 74-52h48c36 2 70 18 74 52z"
        fill={DRAWING.green}
      />
      <Path d="M126 222v28c0 25 48 25 48 0v-28z" fill={DRAWING.skinShade} />
      <Circle cx={75} cy={157} r={14} fill={DRAWING.skin} />
      <Circle cx={225} cy={157} r={14} fill={DRAWING.skin} />
      <Path d="M77 144C54 76 94 33 150 33s96 43 73 111z" fill={DRAWING.hair} />
      <Path
        d="M77 134c0-20 7-35 22-47 34 12 74 9 104-5 14 13 20 30 20 52v26c0 46-32 72-73 72s-73-26-73-72z"
        fill={DRAWING.skin}
      />
      <Circle cx={104} cy={174} r={11} fill={DRAWING.cheek} stroke="none" />
      <Circle cx={196} cy={174} r={11} fill={DRAWING.cheek} stroke="none" />
      <Path d="M106 126q11-5 22-2M166 124q10-3 19 0M106 145q12 11 24 0M164 145q12 11 24 0M148 157q-7 16 3 17M130 194q20 17 40 0" />
      <SensorShape x={205} y={128} width={21} />
      <Path
        d="M244 108q10 16 2 33M258 99q16 26 3 52"
        stroke={DRAWING.green}
        strokeWidth={4}
      />
    </Drawing>
  );
}

export function BluetoothDrawing({ size }: DrawingProps) {
  return (
    <Drawing size={size}>
      <Rect
        x={56}
        y={56}
        width={104}
        height={188}
        rx={20}
        fill={DRAWING.white}
      />
      <Path d="M97 71h22M92 230h32" />
      <Circle cx={108} cy={150} r={36} fill={DRAWING.green} />
      <Path
        d="M96 139l24 22-12 11v-44l12 11-24 22"
        stroke={DRAWING.white}
        strokeWidth={4}
      />
      <Path
        d="M199 136q-9 14 0 28M185 125q-16 25 0 50"
        stroke={DRAWING.green}
        strokeWidth={4}
      />
      <SensorShape x={234} y={150} width={44} />
    </Drawing>
  );
}
