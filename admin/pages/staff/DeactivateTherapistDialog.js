import { useState } from 'react';
import { getFirstName } from '../../../src/utils/formatName';
import { useActionMutation, useActionQuery } from '../../api/actions';
import PersonPicker from '../../components/PersonPicker';
import { ErrorNotice, FormDialog, Notice } from '../../components/ui';
import CountTiles from './CountTiles';
import HandoverDialog from './HandoverDialog';

const NO_SUCCESSOR = { id: null };

const DeactivateTherapistDialog = ({ member, onClose }) => {
  const [successor, setSuccessor] = useState(null);
  const deactivation = useActionMutation('admin.deactivateStaff');
  const workload = useActionQuery('admin.getWorkload', { userId: member.id }, { gcTime: 0 });
  const { patientCount, visitCount, unsignedNoteCount } = workload.data ?? {};

  if (deactivation.isSuccess) return <HandoverDialog member={member} onClose={onClose} />;

  return (
    <FormDialog
      title={`Deactivate ${member.name}?`}
      submitLabel="Deactivate"
      mutation={deactivation}
      canSubmit={patientCount === 0 || successor !== null}
      isDestructive
      onSubmit={() => deactivation.mutate({ userId: member.id, successorId: successor?.id })}
      onClose={onClose}
    >
      <p className="muted">
        Access ends at once. Their plans, notes and messages stay in the charts.
      </p>
      <CountTiles
        counts={{
          Patients: patientCount,
          'Upcoming visits': visitCount,
          'Unsigned notes': unsignedNoteCount,
        }}
      />
      <ErrorNotice error={workload.error} />
      {unsignedNoteCount > 0 && (
        <Notice tone="attention">
          Nobody else can sign these notes. If you can, ask {getFirstName(member.name)} to sign
          first.
        </Notice>
      )}
      {patientCount > 0 && (
        <>
          <PersonPicker
            label="Hand their patients to"
            filter={{
              roles: ['therapist'],
              excludedIds: [member.id],
              bookableDisciplines: member.credentials.disciplines,
            }}
            emptyMessage="Invite a board-certified therapist of the same discipline first."
            value={successor}
            onChange={setSuccessor}
          />
          <label className="checkbox">
            <input
              type="radio"
              checked={successor === NO_SUCCESSOR}
              onChange={() => setSuccessor(NO_SUCCESSOR)}
            />
            Nobody. Cancel all their visits.
          </label>
          {successor?.id && (
            <p className="muted small">
              Visits that fit the free hours of {successor.name} keep their time. The others are
              canceled, and those patients are told.
            </p>
          )}
        </>
      )}
    </FormDialog>
  );
};

export default DeactivateTherapistDialog;
