import { useState } from 'react';
import ConfirmActionDialog from '../../components/ConfirmActionDialog';
import PersonPicker from '../../components/PersonPicker';

const AddTherapistDialog = ({ patient, onClose }) => {
  const [therapist, setTherapist] = useState(null);
  const excludedIds = patient.therapists.map(member => member.id);
  return (
    <ConfirmActionDialog
      title={`Add a therapist for ${patient.name}`}
      submitLabel="Add to team"
      action="admin.assignTherapist"
      input={{ patientId: patient.id, therapistId: therapist?.id }}
      successMessage="Added to the care team."
      canSubmit={therapist !== null}
      onClose={onClose}
    >
      <p className="muted">The therapist will see the whole chart, and the patient is told.</p>
      <PersonPicker
        label="Therapist"
        filter={{ roles: ['therapist'], isActiveOnly: true, excludedIds }}
        emptyMessage="This lists active therapists who are not on the team yet."
        value={therapist}
        onChange={setTherapist}
      />
    </ConfirmActionDialog>
  );
};

export default AddTherapistDialog;
