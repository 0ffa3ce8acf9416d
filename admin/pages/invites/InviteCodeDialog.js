import { useMutation } from '@tanstack/react-query';
import { Button, Dialog, Notice } from '../../components/ui';
import { useTimeFormat } from '../../hooks/useTimeFormat';

const InviteCodeDialog = ({ invite, onClose }) => {
  const { formatDate } = useTimeFormat();
  const copying = useMutation({
    mutationFn: () => navigator.clipboard.writeText(invite.code),
    meta: { skipInvalidation: true },
  });
  const destination = invite.role === 'therapist' ? 'the Mendstep app' : 'this console';

  return (
    <Dialog title="Invite created" isDirty onClose={onClose}>
      {invite.wasMailed ? (
        <Notice tone="success">We emailed this code to {invite.email}.</Notice>
      ) : (
        <Notice tone="attention">
          No email was sent. Give this code to {invite.email} yourself.
        </Notice>
      )}
      <div className="invite-code">
        <code>{invite.code}</code>
        <Button
          variant="outlined"
          icon={copying.isSuccess ? 'check' : 'content-copy'}
          label={copying.isSuccess ? 'Copied' : 'Copy'}
          onClick={() => copying.mutate()}
        />
      </div>
      {copying.isError && (
        <Notice tone="danger">The browser blocked copying. Select the code and copy it.</Notice>
      )}
      <p className="muted">
        They choose “I have an invite” in {destination}. The code expires on{' '}
        {formatDate(invite.expiresAt, 'long')}, and is shown only now.
      </p>
      <div className="actions">
        <Button label="Done" onClick={onClose} />
      </div>
    </Dialog>
  );
};

export default InviteCodeDialog;
