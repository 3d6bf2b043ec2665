import { Circle, Path, Rect } from 'react-native-svg';
import { DRAWING } from '@/theme/palette';
import { Drawing, type DrawingProps } from './drawing';

export function PlaceSettingDrawing({ size }: DrawingProps) {
  return (
    <Drawing size={size}>
      <Circle cx={150} cy={150} r={72} fill={DRAWING.white} />
      <Circle cx={150} cy={150} r={52} stroke={DRAWING.mint} strokeWidth={4} />
      <Circle cx={120} cy={158} r={7} fill={DRAWING.cheek} stroke="none" />
      <Circle cx={180} cy={158} r={7} fill={DRAWING.cheek} stroke="none" />
      <Path d="M122 139q8 8 16 0M162 139q8 8 16 0M136 166q14 13 28 0" />
      <Path
        d="M34 92h7v28h6V92h7v28h6V92h7v34q0 14-12 18v14H46v-14q-12-4-12-18z"
        fill={DRAWING.white}
        strokeWidth={2.8}
      />
      <Rect
        x={42}
        y={154}
        width={17}
        height={60}
        rx={8.5}
        fill={DRAWING.green}
      />
      <Path d="M242 158V90q26 12 22 68z" fill={DRAWING.white} />
      <Rect
        x={240}
        y={154}
        width={17}
        height={60}
        rx={8.5}
        fill={DRAWING.green}
      />
    </Drawing>
  );
}

export function BarsDrawing({ size }: DrawingProps) {
  return (
    <Drawing size={size}>
      <Rect
        x={58}
        y={72}
        width={184}
        height={156}
        rx={20}
        fill={DRAWING.white}
      />
      <Path d="M86 200v-32q0-8 8-8h16q8 0 8 8v32" fill={DRAWING.amber} />
      <Path d="M134 200v-60q0-8 8-8h16q8 0 8 8v60" fill={DRAWING.blue} />
      <Path d="M182 200v-92q0-8 8-8h16q8 0 8 8v92" fill={DRAWING.green} />
      <Path d="M76 200h148" />
      <Path d="M82 100h44M82 114h26" stroke={DRAWING.mint} strokeWidth={6} />
    </Drawing>
  );
}

export function SearchDrawing({ size }: DrawingProps) {
  return (
    <Drawing size={size}>
      <Path
        d="M172 190l18-18 44 44a12.7 12.7 0 0 1-18 18z"
        fill={DRAWING.green}
      />
      <Circle cx={136} cy={136} r={70} fill={DRAWING.amber} />
      <Circle cx={136} cy={136} r={55} fill={DRAWING.white} />
      <Circle cx={106} cy={146} r={7} fill={DRAWING.cheek} stroke="none" />
      <Circle cx={166} cy={146} r={7} fill={DRAWING.cheek} stroke="none" />
      <Path d="M118 124v7M154 124v7" strokeWidth={6} />
      <Circle cx={136} cy={156} r={7} />
    </Drawing>
  );
}
