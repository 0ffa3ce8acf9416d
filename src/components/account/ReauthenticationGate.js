import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { passwordSchema } from '../../../functions/domain/accounts/schema';
import {
  useCodeSignIn,
  usePasswordReauthentication,
  useSignInCodeRequest,
} from '../../api/services/Session.Service';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useLogin } from '../../store/sessionStore';
import { Button, Card, ErrorNotice, Text } from '../ui';
import CodeEntry from './CodeEntry';
import PasswordField from './PasswordField';

const PasswordForm = ({ onConfirmed }) => {
  const { t } = useTranslation();
  const reauthentication = usePasswordReauthentication();
  const { control, handleSubmit } = useSchemaForm(passwordSchema);
  const submitForm = handleSubmit(values =>
    reauthentication.mutate(values, { onSuccess: onConfirmed }),
  );
  return (
    <>
      <PasswordField
        control={control}
        label={t('account.currentPassword')}
        onSubmitEditing={submitForm}
      />
      <ErrorNotice error={reauthentication.error} />
      <Button
        label={t('common.continue')}
        isLoading={reauthentication.isPending}
        onPress={submitForm}
      />
    </>
  );
};

const IdentityForm = ({ onConfirmed }) => {
  const { t } = useTranslation();
  const { email: address, hasPassword, isEmailVerified } = useLogin();
  const [isCodeSent, setIsCodeSent] = useState(false);
  const request = useSignInCodeRequest();
  const signIn = useCodeSignIn();

  if (isCodeSent) {
    return (
      <CodeEntry
        message={t('code.sentTo', { address })}
        request={request}
        verification={signIn}
        onSubmit={code => signIn.mutateAsync({ address, code }).then(onConfirmed)}
      />
    );
  }
  return (
    <>
      {hasPassword && <PasswordForm onConfirmed={onConfirmed} />}
      <ErrorNotice error={request.error} />
      {/* A code to a never-verified address would remove the password. */}
      {isEmailVerified && (
        <Button
          variant={hasPassword ? 'text' : 'filled'}
          label={t('account.emailCode')}
          isLoading={request.isPending}
          onPress={() => request.mutate({ address }, { onSuccess: () => setIsCodeSent(true) })}
        />
      )}
    </>
  );
};

/** Shows `children` once the user has signed in again, and asks anew if `mutation` requires it. */
const ReauthenticationGate = ({ mutation, children }) => {
  const { t } = useTranslation();
  const [isConfirmed, setIsConfirmed] = useState(false);

  const handleConfirmed = () => {
    mutation.reset();
    setIsConfirmed(true);
  };

  if (isConfirmed && mutation.error?.reason !== 'recentSignInRequired') {
    return <Card gap="lg">{children}</Card>;
  }
  return (
    <Card gap="lg">
      <Text role="heading" aria-level={2} variant="subheading">
        {t('account.confirmIdentity')}
      </Text>
      <ErrorNotice error={mutation.error} />
      <IdentityForm onConfirmed={handleConfirmed} />
    </Card>
  );
};

export default ReauthenticationGate;
