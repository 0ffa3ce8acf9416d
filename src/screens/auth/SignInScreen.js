import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePasswordSignIn } from '../../api/services/Session.Service';
import CredentialsCard from '../../components/account/CredentialsCard';
import InviteLink from '../../components/account/InviteLink';
import LanguageToggle from '../../components/account/LanguageToggle';
import SignOutButton from '../../components/account/SignOutButton';
import BrandMark from '../../components/brand/BrandMark';
import { Button, Card, EmptyState, Notice, Row, Screen, Stack, Text } from '../../components/ui';
import { useSessionStore } from '../../store/sessionStore';
import { COLORS, SPACING } from '../../theme';
import { describeError } from '../../utils/describeError';

const SignInScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { login, user, endReason } = useSessionStore();
  const passwordSignIn = usePasswordSignIn();
  const isSignUpUnfinished = login !== null && user === null;

  useFocusEffect(
    useCallback(() => {
      if (isSignUpUnfinished) navigation.navigate('SignUp');
    }, [isSignUpUnfinished, navigation]),
  );

  return (
    <Screen isForm>
      <Row justify="flex-end" style={styles.language}>
        <LanguageToggle />
      </Row>
      <Stack>
        <Stack gap="xs" align="center" style={styles.brand}>
          <BrandMark size={64} />
          <Text role="heading" variant="display" color={COLORS.action}>
            {t('common.appName')}
          </Text>
          <Text isMuted align="center">
            {t('signIn.tagline')}
          </Text>
        </Stack>
        {endReason && <Notice tone="attention" message={describeError({ reason: endReason })} />}
        {user?.role === 'support' && (
          <Card gap="none">
            <EmptyState
              icon="monitor"
              title={t('signIn.supportTitle')}
              message={t('signIn.supportMessage')}
            />
            <SignOutButton />
          </Card>
        )}
        {!login && (
          <>
            <CredentialsCard passwordMutation={passwordSignIn} />
            <Stack gap="xs">
              <Button
                variant="outlined"
                label={t('signIn.createAccount')}
                onPress={() => navigation.navigate('SignUp')}
              />
              <InviteLink />
            </Stack>
          </>
        )}
      </Stack>
    </Screen>
  );
};

const styles = StyleSheet.create({
  language: { marginVertical: -SPACING.md, marginRight: -SPACING.md },
  brand: { marginBottom: SPACING.sm },
});

export default SignInScreen;
