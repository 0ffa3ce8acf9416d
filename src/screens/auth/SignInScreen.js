import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { passwordSignInSchema } from '../../../functions/domain/accounts/schema';
import { usePasswordSignIn } from '../../api/services/Session.Service';
import EmailField from '../../components/account/EmailField';
import PasswordField from '../../components/account/PasswordField';
import { Button, Card, ErrorNotice, Screen } from '../../components/ui';

const SignInScreen = () => {
  const { t } = useTranslation();
  const signIn = usePasswordSignIn();
  const { control, handleSubmit } = useForm({ resolver: yupResolver(passwordSignInSchema) });
  const submitForm = handleSubmit(values => signIn.mutate(values));
  return (
    <Screen title={t('common.appName')} isForm>
      <Card gap="lg">
        <EmailField control={control} />
        <PasswordField control={control} onSubmitEditing={submitForm} />
        <ErrorNotice error={signIn.error} />
        <Button label={t('signIn.submit')} isLoading={signIn.isPending} onPress={submitForm} />
      </Card>
    </Screen>
  );
};

export default SignInScreen;
