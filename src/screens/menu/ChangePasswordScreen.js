import { useTranslation } from 'react-i18next';
import { usePasswordChange } from '../../api/services/Credential.Service';
import NewPasswordForm from '../../components/account/NewPasswordForm';
import ReauthenticationGate from '../../components/account/ReauthenticationGate';
import { Screen, Text } from '../../components/ui';
import { showToast } from '../../store/noticeStore';
import { useLogin } from '../../store/sessionStore';

const ChangePasswordScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { hasPassword } = useLogin();
  const passwordChange = usePasswordChange();

  const handleSaved = () => {
    showToast(t('account.passwordSaved'));
    navigation.goBack();
  };

  return (
    <Screen title={t(hasPassword ? 'account.changePassword' : 'account.setPassword')} isForm>
      <ReauthenticationGate mutation={passwordChange}>
        <Text>{t('account.otherPhonesSignOut')}</Text>
        <NewPasswordForm passwordChange={passwordChange} onSaved={handleSaved} />
      </ReauthenticationGate>
    </Screen>
  );
};

export default ChangePasswordScreen;
