import { ScrollView, StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { COLORS, SIZES, SPACING } from '../../theme';
import { Avatar, Stack, Text } from '../ui';

/** A centered message on navy, under the initials of `personName`. `children` are its buttons. */
const CallMessage = ({ personName, title, message, children }) => {
  useAnnouncement(title);
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      {Boolean(personName) && <Avatar name={personName} size={80} />}
      <Text variant="heading" align="center" color={COLORS.onAction}>
        {title}
      </Text>
      {Boolean(message) && (
        <Text align="center" color={COLORS.callText}>
          {message}
        </Text>
      )}
      {children && (
        <Stack gap="sm" style={styles.actions}>
          {children}
        </Stack>
      )}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
  },
  actions: { width: '100%', maxWidth: SIZES.formWidth, marginTop: SPACING.md },
});

export default CallMessage;
