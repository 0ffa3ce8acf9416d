import { StyleSheet } from 'react-native';
import { SIZES, SPACING } from '../../theme';
import Button from './Button';
import IconWell from './IconWell';
import Stack from './Stack';
import Text from './Text';

const EmptyState = ({ icon, tone, title, message, actionLabel, onAction }) => (
  <Stack align="center" style={styles.container}>
    <IconWell icon={icon} tone={tone} size={64} />
    <Text variant="subheading" align="center">
      {title}
    </Text>
    {Boolean(message) && (
      <Text isMuted align="center">
        {message}
      </Text>
    )}
    {actionLabel && <Button label={actionLabel} onPress={onAction} style={styles.action} />}
  </Stack>
);

const styles = StyleSheet.create({
  container: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZES.formWidth,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xxl,
  },
  action: { minWidth: 160, maxWidth: '100%', marginTop: SPACING.xs },
});

export default EmptyState;
