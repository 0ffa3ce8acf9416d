import { StyleSheet } from 'react-native';
import { RADII, SPACING, TONES } from '../../theme';
import Icon from './Icon';
import Row from './Row';
import Stack from './Stack';
import Text from './Text';

const TONE_ICONS = {
  danger: 'alert-circle-outline',
  attention: 'alert-outline',
  success: 'check-circle-outline',
};

/** An inline message. `children` (usually buttons) go below the text. */
const Notice = ({ tone = 'tint', icon, title, message, children, ...props }) => {
  const { color, ...surface } = TONES[tone];
  return (
    <Stack style={[styles.notice, surface]} {...props}>
      <Row gap="sm" align="flex-start">
        <Icon name={icon ?? TONE_ICONS[tone] ?? 'information-outline'} color={color} />
        <Stack gap="none" isFlexible>
          {Boolean(title) && (
            <Text variant="bodyStrong" color={color}>
              {title}
            </Text>
          )}
          {Boolean(message) && <Text color={color}>{message}</Text>}
        </Stack>
      </Row>
      {children}
    </Stack>
  );
};

const styles = StyleSheet.create({
  notice: { padding: SPACING.md, borderRadius: RADII.control, borderWidth: 1 },
});

export default Notice;
