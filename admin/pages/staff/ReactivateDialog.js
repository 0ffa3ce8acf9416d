import ConfirmActionDialog from '../../components/ConfirmActionDialog';

const ReactivateDialog = ({ member, onClose }) => (
  <ConfirmActionDialog
    title={`Reactivate ${member.name}?`}
    submitLabel="Reactivate"
    action="admin.reactivateStaff"
    input={{ userId: member.id }}
    successMessage={`${member.name} can sign in again.`}
    onClose={onClose}
  >
    <p>
      They will be able to sign in again.
      {member.role === 'therapist' && ' Patients who were handed over stay where they are.'}
    </p>
  </ConfirmActionDialog>
);

export default ReactivateDialog;
