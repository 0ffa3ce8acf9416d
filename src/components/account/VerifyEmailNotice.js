import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useVerificationMail } from '../../api/services/Credential.Service';
import { showToast } from '../../store/noticeStore';
import { useLogin } from '../../store/sessionStore';
import { Button, ErrorNotice, Notice, Row } from '../ui';

/** Disappears by itself: the session is refreshed when the user returns from the mail app. */
const VerifyEmailNotice = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { email, isEmailVerified } = useLogin();
  const verificationMail = useVerificationMail();
  if (isEmailVerified) return null;

  const resendLink = () =>
    verificationMail.mutate(undefined, {
      onSuccess: () => showToast(t('accountNotices.linkSent')),
    });

  return (
    <Notice
      tone="attention"
      icon="email-outline"
      title={t('accountNotices.verifyTitle')}
      message={t('accountNotices.verifyMessage', { email })}
    >
      <ErrorNotice error={verificationMail.error} />
      <Row gap="sm" canWrap>
        <Button
          variant="outlined"
          isFlexible
          label={t('accountNotices.resendLink')}
          isLoading={verificationMail.isPending}
          onPress={resendLink}
        />
        <Button
          variant="outlined"
          isFlexible
          label={t('account.changeEmail')}
          onPress={() => navigation.navigate('ChangeEmail')}
        />
      </Row>
    </Notice>
  );
};

export default VerifyEmailNotice;
