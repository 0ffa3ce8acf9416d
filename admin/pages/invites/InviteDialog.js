import { useState } from 'react';
import { useController } from 'react-hook-form';
import { inviteSchema } from '../../../functions/domain/admin/schema';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm';
import { createClientId } from '../../../src/utils/clientId';
import { useActionMutation } from '../../api/actions';
import CredentialsFields from '../../components/CredentialsFields';
import { Field, FormDialog, SegmentedControl } from '../../components/ui';
import InviteCodeDialog from './InviteCodeDialog';

const ROLE_OPTIONS = [
  { value: 'therapist', label: 'Therapist' },
  { value: 'support', label: 'Support agent' },
];

const EMPTY_CREDENTIALS = {
  disciplines: [],
  licenseState: '',
  otherLicenseStates: [],
  boardCertified: false,
};

/** `previousInvite`, if given, prefills the form. */
const InviteDialog = ({ previousInvite, onClose }) => {
  const issuing = useActionMutation('admin.issueInvite');
  const [clientId] = useState(createClientId);
  const form = useSchemaForm(inviteSchema, {
    clientId,
    email: previousInvite?.email ?? '',
    role: previousInvite?.role ?? 'therapist',
    credentials: previousInvite?.credentials ?? EMPTY_CREDENTIALS,
  });
  const { field: role } = useController({ control: form.control, name: 'role' });

  if (issuing.isSuccess) return <InviteCodeDialog invite={issuing.data} onClose={onClose} />;

  return (
    <FormDialog
      title="New invite"
      submitLabel="Create invite"
      mutation={issuing}
      isDirty={form.formState.isDirty}
      onSubmit={form.handleSubmit(values => issuing.mutate(values))}
      onClose={onClose}
    >
      <Field
        type="email"
        label="Email"
        autoComplete="off"
        hint="Any earlier invite for this address stops working."
        error={form.formState.errors.email}
        {...form.register('email')}
      />
      <SegmentedControl
        label="Role"
        options={ROLE_OPTIONS}
        value={role.value}
        onChange={role.onChange}
      />
      {role.value === 'therapist' ? (
        <CredentialsFields form={form} />
      ) : (
        <p className="muted">
          A support agent can use all of this console, and cannot open a chart.
        </p>
      )}
    </FormDialog>
  );
};

export default InviteDialog;
