import { credentialsChangeSchema } from '../../../functions/domain/admin/schema';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm';
import { showToast } from '../../../src/store/noticeStore';
import { useActionMutation } from '../../api/actions';
import CredentialsFields from '../../components/CredentialsFields';
import { FormDialog } from '../../components/ui';

const CredentialsDialog = ({ member, onClose }) => {
  const form = useSchemaForm(credentialsChangeSchema, {
    userId: member.id,
    credentials: member.credentials,
  });
  const saving = useActionMutation('admin.updateCredentials', {
    onSuccess: () => {
      showToast('Credentials saved.');
      onClose();
    },
  });

  return (
    <FormDialog
      title={`Credentials of ${member.name}`}
      submitLabel="Save"
      mutation={saving}
      isDirty={form.formState.isDirty}
      onSubmit={form.handleSubmit(values => saving.mutate(values))}
      onClose={onClose}
    >
      <p className="muted">Changes apply to new bookings and license checks. Booked visits stay.</p>
      <CredentialsFields form={form} />
    </FormDialog>
  );
};

export default CredentialsDialog;
