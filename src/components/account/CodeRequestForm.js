import { useTranslation } from 'react-i18next';
import { addressSchema, emailSchema } from '../../../functions/domain/accounts/schema';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { Button, ErrorNotice } from '../ui';
import EmailField from './EmailField';

/** A new account needs an email address; an existing one may use its verified phone number. */
const CodeRequestForm = ({ isSignUp, initialAddress, request, onSent }) => {
  const { t } = useTranslation();
  const fieldName = isSignUp ? 'email' : 'address';
  const { control, handleSubmit } = useSchemaForm(isSignUp ? emailSchema : addressSchema, {
    [fieldName]: initialAddress,
  });
  const submitForm = handleSubmit(values =>
    request.mutate({ address: values[fieldName] }, { onSuccess: onSent }),
  );

  return (
    <>
      <EmailField
        control={control}
        name={fieldName}
        label={t(isSignUp ? 'account.email' : 'code.address')}
        hint={t('code.addressHint')}
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      <ErrorNotice error={request.error} />
      <Button
        label={t(request.isError ? 'common.retry' : 'code.send')}
        isLoading={request.isPending}
        onPress={submitForm}
      />
    </>
  );
};

export default CodeRequestForm;
