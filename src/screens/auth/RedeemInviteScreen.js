import { useTranslation } from 'react-i18next';
import { INVITE_CODE_LENGTH } from '../../../functions/domain/admin/invites';
import {
  redemptionFormSchema,
  signedInRedemptionFormSchema,
} from '../../../functions/domain/admin/schema';
import { useInviteRedemption } from '../../api/services/Invite.Service';
import EmailField from '../../components/account/EmailField';
import PasswordField from '../../components/account/PasswordField';
import { Button, Card, ErrorNotice, FormTextField, Screen, Text } from '../../components/ui';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useUnsavedGuard } from '../../hooks/useUnsavedGuard';
import { useLogin } from '../../store/sessionStore';

/** A therapist who started the patient sign-up by mistake arrives with a login, and keeps it. */
const RedeemInviteScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const login = useLogin();
  const redemption = useInviteRedemption();
  const { control, formState, handleSubmit, setFocus } = useSchemaForm(
    login ? signedInRedemptionFormSchema : redemptionFormSchema,
    { code: '', name: '', email: login?.email ?? '', password: '' },
  );
  const submitForm = handleSubmit(values => redemption.mutate(values));
  useUnsavedGuard(formState.isDirty);

  const getNextFieldProps = name => ({
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => setFocus(name),
  });

  const footer = (
    <>
      <ErrorNotice error={redemption.error} />
      <Button label={t('signUp.submit')} isLoading={redemption.isPending} onPress={submitForm} />
      {redemption.error?.reason === 'inviteeHasPassword' && (
        <Button
          variant="text"
          label={t('signIn.forgotPassword')}
          onPress={() =>
            navigation.navigate('ResetPassword', { email: redemption.variables.email })
          }
        />
      )}
    </>
  );

  return (
    <Screen title={t('invite.title')} footer={footer} isForm>
      <Text isMuted>
        {login ? t('invite.signedInAs', { email: login.email }) : t('invite.introduction')}
      </Text>
      <Card gap="lg">
        <FormTextField
          control={control}
          name="code"
          label={t('invite.code')}
          hint={t('invite.codeHint', { length: INVITE_CODE_LENGTH })}
          autoCapitalize="characters"
          autoCorrect={false}
          autoComplete="off"
          {...getNextFieldProps('name')}
        />
        <FormTextField
          control={control}
          name="name"
          label={t('account.name')}
          hint={t('invite.nameHint')}
          autoCapitalize="words"
          autoComplete="name"
          {...(login ? { onSubmitEditing: submitForm } : getNextFieldProps('email'))}
        />
        {!login && (
          <>
            <EmailField control={control} {...getNextFieldProps('password')} />
            <PasswordField control={control} isNew onSubmitEditing={submitForm} />
          </>
        )}
      </Card>
    </Screen>
  );
};

export default RedeemInviteScreen;
