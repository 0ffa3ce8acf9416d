import { useState } from 'react';
import { INVITE_LIFETIME_DAYS } from '../../../functions/domain/admin/invites';
import { useActionPages } from '../../api/actions';
import ConfirmActionDialog from '../../components/ConfirmActionDialog';
import RoleSummary from '../../components/RoleSummary';
import { Button, Page, PagedTable, StatusPill } from '../../components/ui';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import InviteDialog from './InviteDialog';

const STATUS_PILLS = {
  pending: { label: 'Pending', tone: 'progress' },
  redeemed: { label: 'Accepted', tone: 'success' },
  expired: { label: 'Expired', tone: 'attention' },
  revoked: { label: 'Revoked' },
};

const NO_INVITES = {
  icon: 'email-plus-outline',
  title: 'No invites yet',
  message: 'Choose New invite to add your first therapist.',
};

const InvitesPage = () => {
  const { formatDate } = useTimeFormat();
  const invites = useActionPages('admin.listInvites');
  const [dialog, setDialog] = useState(null);
  const closeDialog = () => setDialog(null);

  const renderCells = invite => (
    <>
      <td>
        <strong>{invite.email}</strong>
      </td>
      <td>
        <RoleSummary credentials={invite.credentials} />
      </td>
      <td className="nowrap">
        {formatDate(invite.createdAt)}
        {invite.status === 'pending' && (
          <p className="muted small">Expires {formatDate(invite.expiresAt, 'short')}</p>
        )}
      </td>
      <td>
        <StatusPill {...STATUS_PILLS[invite.status]} />
      </td>
      <td className="row-actions">
        {invite.status === 'pending' && (
          <Button
            variant="text"
            label="Revoke"
            onClick={() => setDialog({ name: 'revoke', invite })}
          />
        )}
        {invite.status !== 'redeemed' && (
          <Button
            variant="text"
            label="Reissue"
            onClick={() => setDialog({ name: 'issue', invite })}
          />
        )}
      </td>
    </>
  );

  return (
    <Page
      title="Invites"
      description={`Staff join by invite. A code works once, for one address, for ${INVITE_LIFETIME_DAYS} days.`}
      action={
        <Button icon="plus" label="New invite" onClick={() => setDialog({ name: 'issue' })} />
      }
    >
      <PagedTable
        label="Invites"
        query={invites}
        columns={['Email', 'Role', 'Issued', 'Status', 'Actions']}
        renderCells={renderCells}
        empty={NO_INVITES}
      />
      {dialog?.name === 'issue' && (
        <InviteDialog previousInvite={dialog.invite} onClose={closeDialog} />
      )}
      {dialog?.name === 'revoke' && (
        <ConfirmActionDialog
          title="Revoke this invite?"
          submitLabel="Revoke invite"
          action="admin.revokeInvite"
          input={{ inviteId: dialog.invite.id }}
          successMessage="Invite revoked."
          isDestructive
          onClose={closeDialog}
        >
          <p>The code for {dialog.invite.email} will stop working.</p>
        </ConfirmActionDialog>
      )}
    </Page>
  );
};

export default InvitesPage;
