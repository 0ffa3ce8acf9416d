import { useTranslation } from 'react-i18next';
import { newPasswordSchema } from '../../../functions/domain/accounts/schema';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { Button, ErrorNotice } from '../ui';
import PasswordField from './PasswordField';

/** `passwordChange` is the result of usePasswordChange. */
const NewPasswordForm = ({ passwordChange, onSaved }) => {
  const { t } = useTranslation();
  const { control, handleSubmit } = useSchemaForm(newPasswordSchema);
  const submitForm = handleSubmit(values => passwordChange.mutate(values, { onSuccess: onSaved }));
  return (
    <>
      <PasswordField
        control={control}
        label={t('account.newPassword')}
        isNew
        onSubmitEditing={submitForm}
      />
      <ErrorNotice error={passwordChange.error} />
      <Button
        label={t('account.savePassword')}
        isLoading={passwordChange.isPending}
        onPress={submitForm}
      />
    </>
  );
};

export default NewPasswordForm;
