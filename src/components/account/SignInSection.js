import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useLogin } from '../../store/sessionStore';
import { ListGroup, ListRow, SectionTitle } from '../ui';
import VerifyEmailNotice from './VerifyEmailNotice';
import VerifyPhoneSheet from './VerifyPhoneSheet';

const SignInSection = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { phone, verifiedPhone } = useCurrentUser();
  const login = useLogin();
  const [isVerifyingPhone, setIsVerifyingPhone] = useState(false);

  return (
    <>
      <SectionTitle title={t('profile.signIn')} />
      <VerifyEmailNotice />
      <ListGroup>
        <ListRow
          icon="email-outline"
          title={t('account.email')}
          subtitle={login.email}
          onPress={() => navigation.navigate('ChangeEmail')}
        />
        <ListRow
          icon="key-outline"
          title={t(login.hasPassword ? 'account.changePassword' : 'account.setPassword')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        {verifiedPhone && (
          <ListRow
            icon="cellphone-check"
            tone="success"
            title={t('profile.phoneIsVerified')}
            subtitle={t('profile.phoneIsVerifiedHint')}
          />
        )}
        {phone && !verifiedPhone && login.isEmailVerified && (
          <ListRow
            icon="cellphone-message"
            title={t('profile.verifyPhone')}
            subtitle={t('profile.verifyPhoneHint')}
            onPress={() => setIsVerifyingPhone(true)}
          />
        )}
      </ListGroup>
      {isVerifyingPhone && (
        <VerifyPhoneSheet phone={phone} onClose={() => setIsVerifyingPhone(false)} />
      )}
    </>
  );
};

export default SignInSection;
