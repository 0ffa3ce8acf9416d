import { useTranslation } from 'react-i18next';
import { INVITE_CODE_LENGTH } from '../../../functions/domain/admin/invites';
import { redemptionFormSchema } from '../../../functions/domain/admin/schema';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm';
import { useInviteRedemption } from '../../api/credentials';
import { Button, ErrorNotice, Field } from '../../components/ui';
import { EmailField, PasswordField } from './AuthFields';

const InviteRedemptionForm = () => {
  const { t } = useTranslation();
  const redemption = useInviteRedemption();
  const form = useSchemaForm(redemptionFormSchema);
  const { errors } = form.formState;
  const submitForm = form.handleSubmit(values => redemption.mutate(values));

  return (
    <form className="stack" noValidate onSubmit={submitForm}>
      <h1>{t('invite.title')}</h1>
      <Field
        label={t('invite.code')}
        hint={t('invite.codeHint', { length: INVITE_CODE_LENGTH })}
        autoComplete="off"
        spellCheck={false}
        error={errors.code}
        {...form.register('code')}
      />
      <Field label="Full name" autoComplete="name" error={errors.name} {...form.register('name')} />
      <EmailField form={form} hint="The address that was invited." />
      <PasswordField form={form} isNew />
      <ErrorNotice error={redemption.error} />
      <Button type="submit" label="Create account" isLoading={redemption.isPending} />
    </form>
  );
};

export default InviteRedemptionForm;
