import ConfirmActionDialog from '../../components/ConfirmActionDialog';

const RemoveTherapistDialog = ({ patient, therapist, onClose }) => (
  <ConfirmActionDialog
    title={`Remove ${therapist.name}?`}
    submitLabel="Remove from team"
    action="admin.unassignTherapist"
    input={{ patientId: patient.id, therapistId: therapist.id }}
    successMessage="Removed from the care team."
    isDestructive
    onClose={onClose}
  >
    <p>
      {therapist.name} loses access to the chart and messages of <strong>{patient.name}</strong> at
      once, and their upcoming visits together are canceled. The patient is told.
    </p>
  </ConfirmActionDialog>
);

export default RemoveTherapistDialog;
