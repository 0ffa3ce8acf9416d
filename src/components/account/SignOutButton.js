import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSignOut } from '../../hooks/useSignOut';
import { COLORS, SPACING } from '../../theme';
import { Button } from '../ui';

const SignOutButton = () => {
  const { t } = useTranslation();
  const { signOut, isSigningOut } = useSignOut();
  return (
    <Button
      variant="danger"
      icon="logout"
      label={t('signOut.label')}
      isLoading={isSigningOut}
      onPress={signOut}
      style={styles.button}
    />
  );
};

const styles = StyleSheet.create({
  button: {
    marginTop: SPACING.md,
    borderColor: COLORS.dangerBorder,
    backgroundColor: COLORS.dangerTint,
  },
});

export default SignOutButton;
