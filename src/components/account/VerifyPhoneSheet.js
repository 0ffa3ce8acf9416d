import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPhone } from '../../../functions/domain/formatPhone';
import { usePhoneCodeRequest, usePhoneVerification } from '../../api/services/Account.Service';
import { showToast } from '../../store/noticeStore';
import { Button, ErrorNotice, Sheet, Text } from '../ui';
import CodeEntry from './CodeEntry';

const VerifyPhoneSheet = ({ phone, onClose }) => {
  const { t } = useTranslation();
  const [isCodeSent, setIsCodeSent] = useState(false);
  const request = usePhoneCodeRequest();
  const verification = usePhoneVerification();
  const address = formatPhone(phone);

  const submitCode = async code => {
    await verification.mutateAsync({ code });
    showToast(t('profile.phoneVerified'));
    onClose();
  };

  return (
    <Sheet title={t('profile.verifyPhone')} onClose={onClose}>
      {isCodeSent ? (
        <CodeEntry
          message={t('code.sentTo', { address })}
          request={request}
          verification={verification}
          onSubmit={submitCode}
        />
      ) : (
        <>
          <Text>{t('profile.verifyPhoneMessage', { phone: address })}</Text>
          <ErrorNotice error={request.error} />
          <Button
            label={t(request.isError ? 'common.retry' : 'code.send')}
            isLoading={request.isPending}
            onPress={() => request.mutate({}, { onSuccess: () => setIsCodeSent(true) })}
          />
        </>
      )}
    </Sheet>
  );
};

export default VerifyPhoneSheet;
