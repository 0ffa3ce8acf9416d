import { useTranslation } from 'react-i18next';
import { emailSchema } from '../../../functions/domain/accounts/schema';
import { useEmailChange } from '../../api/services/Credential.Service';
import EmailField from '../../components/account/EmailField';
import ReauthenticationGate from '../../components/account/ReauthenticationGate';
import { Button, EmptyState, ErrorNotice, Screen, Text } from '../../components/ui';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useLogin } from '../../store/sessionStore';

const ChangeEmailScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { email } = useLogin();
  const emailChange = useEmailChange();
  const { control, handleSubmit } = useSchemaForm(emailSchema);
  const submitForm = handleSubmit(values => emailChange.mutate(values));

  return (
    <Screen title={t('account.changeEmail')} isForm>
      {emailChange.isSuccess ? (
        <EmptyState
          icon="email-check-outline"
          tone="success"
          title={t('account.checkInbox')}
          message={t('account.emailChangeSent', { email: emailChange.variables.email })}
          actionLabel={t('common.done')}
          onAction={() => navigation.goBack()}
        />
      ) : (
        <ReauthenticationGate mutation={emailChange}>
          <Text>{t('account.currentEmail', { email })}</Text>
          <EmailField
            control={control}
            label={t('account.newEmail')}
            enterKeyHint="send"
            onSubmitEditing={submitForm}
          />
          <ErrorNotice error={emailChange.error} />
          <Button
            label={t('account.sendLink')}
            isLoading={emailChange.isPending}
            onPress={submitForm}
          />
        </ReauthenticationGate>
      )}
    </Screen>
  );
};

export default ChangeEmailScreen;
