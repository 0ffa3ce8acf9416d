import { Text as NativeText } from 'react-native';
import { COLORS, TYPOGRAPHY } from '../../theme';

/** `variant` is a key of TYPOGRAPHY. `isMuted` selects the secondary text color. */
const Text = ({
  variant = 'body',
  isMuted = false,
  color = isMuted ? COLORS.textSecondary : COLORS.text,
  align,
  style,
  ...props
}) => <NativeText style={[TYPOGRAPHY[variant], { color, textAlign: align }, style]} {...props} />;

export default Text;
