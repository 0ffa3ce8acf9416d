import { useState } from 'react';
import { useActionPages } from '../../api/actions';
import Person from '../../components/Person';
import RoleSummary from '../../components/RoleSummary';
import { Button, Page, PagedTable, SearchBox, StatusPill } from '../../components/ui';
import CredentialsDialog from './CredentialsDialog';
import DeactivateAgentDialog from './DeactivateAgentDialog';
import DeactivateTherapistDialog from './DeactivateTherapistDialog';
import HandoverDialog from './HandoverDialog';
import ReactivateDialog from './ReactivateDialog';

const STATUS_PILLS = {
  active: { label: 'Active', tone: 'success' },
  handingOver: { label: 'Handing over', tone: 'progress' },
  deactivated: { label: 'Deactivated' },
  deleted: { label: 'Deleted' },
};

const NO_MATCHES = {
  icon: 'account-search-outline',
  title: 'No staff found',
  message: 'Check the spelling. People appear here once they accept their invite.',
};

const getStatus = member => (member.isHandoverPending ? 'handingOver' : member.status);

const listActions = member => {
  const actionsByStatus = {
    active:
      member.role === 'therapist'
        ? [
            { label: 'Edit credentials', Dialog: CredentialsDialog },
            { label: 'Deactivate', Dialog: DeactivateTherapistDialog },
          ]
        : [{ label: 'Deactivate', Dialog: DeactivateAgentDialog }],
    handingOver: [{ label: 'Finish handover', Dialog: HandoverDialog }],
    deactivated: [{ label: 'Reactivate', Dialog: ReactivateDialog }],
    deleted: [],
  };
  return actionsByStatus[getStatus(member)];
};

const StaffPage = () => {
  const [search, setSearch] = useState('');
  const [selection, setSelection] = useState(null);
  const staff = useActionPages('admin.listStaff', { search });

  const renderCells = member => (
    <>
      <td>
        <Person person={member} />
      </td>
      <td>
        <RoleSummary credentials={member.credentials} />
      </td>
      <td>
        <StatusPill {...STATUS_PILLS[getStatus(member)]} />
      </td>
      <td className="row-actions">
        {listActions(member).map(({ label, Dialog }) => (
          <Button
            key={label}
            variant="text"
            label={label}
            onClick={() => setSelection({ Dialog, member })}
          />
        ))}
      </td>
    </>
  );

  return (
    <Page
      title="Staff"
      description="Therapists and support agents. Only support can change credentials."
      action={<SearchBox label="Search staff" onSearch={setSearch} />}
    >
      <PagedTable
        label="Staff"
        query={staff}
        columns={['Name', 'Role', 'Status', 'Actions']}
        renderCells={renderCells}
        empty={NO_MATCHES}
      />
      {selection && (
        <selection.Dialog member={selection.member} onClose={() => setSelection(null)} />
      )}
    </Page>
  );
};

export default StaffPage;
