import { useAgent } from '../../api/session';
import ConfirmActionDialog from '../../components/ConfirmActionDialog';
import { Notice } from '../../components/ui';

const DeactivateAgentDialog = ({ member, onClose }) => {
  const isOwnAccount = useAgent().id === member.id;
  return (
    <ConfirmActionDialog
      title={`Deactivate ${member.name}?`}
      submitLabel="Deactivate"
      action="admin.deactivateStaff"
      input={{ userId: member.id }}
      successMessage={`${member.name} is deactivated.`}
      isDestructive
      onClose={onClose}
    >
      <p>Access to the console ends at once, and this agent’s pending invites are revoked.</p>
      {isOwnAccount && (
        <Notice tone="attention">This is your own account. You will be signed out.</Notice>
      )}
    </ConfirmActionDialog>
  );
};

export default DeactivateAgentDialog;
