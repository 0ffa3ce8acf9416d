import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { COLORS } from '../../theme';

/** Hidden from screen readers: the adjacent text or the parent's label carries the meaning. */
const Icon = ({ name, size = 24, color = COLORS.action, style }) => (
  <MaterialDesignIcons aria-hidden name={name} size={size} color={color} style={style} />
);

export default Icon;
