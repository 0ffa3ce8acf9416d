import { useTranslation } from 'react-i18next';
import { emailSchema } from '../../../functions/domain/accounts/schema';
import { usePasswordReset } from '../../api/services/Credential.Service';
import EmailField from '../../components/account/EmailField';
import { Button, Card, EmptyState, ErrorNotice, Screen, Text } from '../../components/ui';
import { useSchemaForm } from '../../hooks/useSchemaForm';

const ResetPasswordScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const passwordReset = usePasswordReset();
  const { control, handleSubmit } = useSchemaForm(emailSchema, { email: route.params.email });
  const submitForm = handleSubmit(values => passwordReset.mutate(values));

  return (
    <Screen title={t('passwordReset.title')} isForm>
      {passwordReset.isSuccess ? (
        <EmptyState
          icon="email-check-outline"
          tone="success"
          title={t('account.checkInbox')}
          message={t('passwordReset.sent', { email: passwordReset.variables.email })}
          actionLabel={t('passwordReset.backToSignIn')}
          onAction={() => navigation.goBack()}
        />
      ) : (
        <Card gap="lg">
          <Text>{t('passwordReset.introduction')}</Text>
          <EmailField control={control} enterKeyHint="send" onSubmitEditing={submitForm} />
          <ErrorNotice error={passwordReset.error} />
          <Button
            label={t('account.sendLink')}
            isLoading={passwordReset.isPending}
            onPress={submitForm}
          />
        </Card>
      )}
    </Screen>
  );
};

export default ResetPasswordScreen;
