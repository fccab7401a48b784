import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { PALETTES } from '@/theme/colors';
import logo from '../../../assets/logo.json';

const MARK_SCALE = 0.62;

interface Props {
  size: number;
}

/** A varde: a cairn with a beacon fire. */
export function Logo({ size }: Props) {
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full bg-white pb-1"
      style={{ width: size, height: size }}
    >
      <Svg
        width={size * MARK_SCALE}
        height={size * MARK_SCALE}
        viewBox="0 0 100 100"
        fill={PALETTES.light.primary}
      >
        <Path d={logo.flamePath} fill={logo.flameColor} />
        {logo.stones.map((stone, index) => (
          <Rect key={index} {...stone} />
        ))}
      </Svg>
    </View>
  );
}
