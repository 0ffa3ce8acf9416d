import { useState } from 'react';
import { useActionPages } from '../../api/actions';
import Person from '../../components/Person';
import RemovableChip from '../../components/RemovableChip';
import { Button, Page, PagedTable, SearchBox, StatusPill } from '../../components/ui';
import AddTherapistDialog from './AddTherapistDialog';
import RemoveTherapistDialog from './RemoveTherapistDialog';

const NO_PATIENTS = {
  icon: 'account-heart-outline',
  title: 'No patients yet',
  message: 'Patients appear here once they sign up in the app.',
};

const NO_MATCHES = {
  icon: 'account-search-outline',
  title: 'No patient found',
  message: 'Try the start of their first or last name, or their email address.',
};

const describeMember = (therapist, patient) => {
  const disciplines = therapist.credentials.disciplines.join(', ');
  const isPrimary = patient.therapists.length > 1 && therapist.id === patient.primaryTherapistId;
  return isPrimary ? `${disciplines} · Primary` : disciplines;
};

const CareTeamsPage = () => {
  const [search, setSearch] = useState('');
  const [addition, setAddition] = useState(null);
  const [removal, setRemoval] = useState(null);
  const patients = useActionPages('admin.listCareTeams', { search });

  const renderCells = patient => (
    <>
      <td className="person-cell">
        <Person person={patient} />
      </td>
      <td>
        {patient.therapists.length === 0 && <span className="muted">No therapist</span>}
        <ul className="chips">
          {patient.therapists.map(therapist => (
            <RemovableChip
              key={therapist.id}
              name={therapist.name}
              detail={describeMember(therapist, patient)}
              onRemove={() => setRemoval({ patient, therapist })}
            />
          ))}
        </ul>
      </td>
      <td className="row-actions">
        {patient.status === 'active' ? (
          <Button
            variant="text"
            icon="plus"
            label="Add therapist"
            onClick={() => setAddition({ patient })}
          />
        ) : (
          <StatusPill label="Account deleted" />
        )}
      </td>
    </>
  );

  return (
    <Page
      title="Care teams"
      description="Only the therapists on a patient’s team can open that chart."
      action={<SearchBox label="Search patients" onSearch={setSearch} />}
    >
      <PagedTable
        label="Care teams"
        query={patients}
        columns={['Patient', 'Therapists', 'Actions']}
        renderCells={renderCells}
        empty={search ? NO_MATCHES : NO_PATIENTS}
      />
      {addition && <AddTherapistDialog {...addition} onClose={() => setAddition(null)} />}
      {removal && <RemoveTherapistDialog {...removal} onClose={() => setRemoval(null)} />}
    </Page>
  );
};

export default CareTeamsPage;
