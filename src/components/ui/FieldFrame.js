import { COLORS } from '../../theme';
import Stack from './Stack';
import Text from './Text';

/** The label above a control, and its `hint` or `errorText` below. */
const FieldFrame = ({ label, hint, errorText, style, children }) => (
  <Stack gap="xs" style={style}>
    {Boolean(label) && <Text variant="smallStrong">{label}</Text>}
    {children}
    {Boolean(hint) && !errorText && (
      <Text variant="small" isMuted>
        {hint}
      </Text>
    )}
    {Boolean(errorText) && (
      <Text role="alert" aria-live="polite" variant="smallStrong" color={COLORS.danger}>
        {errorText}
      </Text>
    )}
  </Stack>
);

export default FieldFrame;
