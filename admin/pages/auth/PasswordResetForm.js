import { useTranslation } from 'react-i18next';
import { emailSchema } from '../../../functions/domain/accounts/schema';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm';
import { usePasswordReset } from '../../api/credentials';
import { Button, ErrorNotice, Notice } from '../../components/ui';
import { EmailField } from './AuthFields';

const PasswordResetForm = ({ initialEmail }) => {
  const { t } = useTranslation();
  const passwordReset = usePasswordReset();
  const form = useSchemaForm(emailSchema, { email: initialEmail });
  const submitForm = form.handleSubmit(values => passwordReset.mutate(values));

  return (
    <form className="stack" noValidate onSubmit={submitForm}>
      <h1>{t('passwordReset.title')}</h1>
      <p className="muted">{t('passwordReset.introduction')}</p>
      <EmailField form={form} />
      <ErrorNotice error={passwordReset.error} />
      {passwordReset.isSuccess && (
        <Notice tone="success">{t('passwordReset.sent', passwordReset.variables)}</Notice>
      )}
      <Button type="submit" label={t('account.sendLink')} isLoading={passwordReset.isPending} />
    </form>
  );
};

export default PasswordResetForm;
