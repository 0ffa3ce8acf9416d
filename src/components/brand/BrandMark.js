import Svg, { G, Path, Rect } from 'react-native-svg';
import { COLORS } from '../../theme';

/** The same geometry as assets/images/mark.svg, the source of the app icons. */
const BrandMark = ({ size = 72 }) => (
  <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
    <Rect width={96} height={96} rx={22} fill={COLORS.action} />
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path d="M22 73H40V55H58V37H75" stroke={COLORS.onAction} strokeWidth={10} />
      <Path d="M31 22V40M22 31H40" stroke={COLORS.tintBorder} strokeWidth={7} />
    </G>
  </Svg>
);

export default BrandMark;
