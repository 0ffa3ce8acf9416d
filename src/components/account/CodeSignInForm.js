import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isEmailAddress } from '../../../functions/domain/accounts/codes';
import { formatPhone } from '../../../functions/domain/formatPhone';
import { usePasswordChange } from '../../api/services/Credential.Service';
import {
  useCodeSignIn,
  useSessionRefresh,
  useSignInCodeRequest,
} from '../../api/services/Session.Service';
import { Button, ErrorNotice, Notice } from '../ui';
import CodeEntry from './CodeEntry';
import CodeRequestForm from './CodeRequestForm';
import NewPasswordForm from './NewPasswordForm';

const CodeSignInForm = ({ isSignUp, initialAddress }) => {
  const { t } = useTranslation();
  const [isCodeSent, setIsCodeSent] = useState(false);
  const request = useSignInCodeRequest();
  const signIn = useCodeSignIn();
  const passwordChange = usePasswordChange();
  const sessionRefresh = useSessionRefresh();
  const address = request.variables?.address ?? initialAddress;

  const openSession = () => sessionRefresh.mutate();

  const submitCode = async code => {
    const { wasPasswordRemoved } = await signIn.mutateAsync({ address, code });
    if (!wasPasswordRemoved) openSession();
  };

  if (!isCodeSent) {
    return (
      <CodeRequestForm
        isSignUp={isSignUp}
        initialAddress={address}
        request={request}
        onSent={() => setIsCodeSent(true)}
      />
    );
  }

  if (!signIn.isSuccess) {
    const message = isEmailAddress(address)
      ? t('code.sentTo', { address })
      : t('code.sentIfVerified', { phone: formatPhone(address) });
    const editAddress = () => {
      signIn.reset();
      setIsCodeSent(false);
    };
    return (
      <>
        <CodeEntry
          message={message}
          request={request}
          verification={signIn}
          onSubmit={submitCode}
        />
        <Button variant="text" label={t('code.changeAddress')} onPress={editAddress} />
      </>
    );
  }

  const needsPassword = signIn.data.wasPasswordRemoved && !passwordChange.isSuccess;
  return (
    <>
      {needsPassword && (
        <>
          <Notice title={t('code.newPasswordTitle')} message={t('code.newPasswordMessage')} />
          <NewPasswordForm passwordChange={passwordChange} onSaved={openSession} />
        </>
      )}
      <ErrorNotice error={sessionRefresh.error} />
      <Button
        variant={needsPassword ? 'text' : 'filled'}
        label={t(needsPassword ? 'code.skipPassword' : 'common.continue')}
        isLoading={sessionRefresh.isPending}
        onPress={openSession}
      />
    </>
  );
};

export default CodeSignInForm;
