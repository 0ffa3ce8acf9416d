import { showToast } from '../../src/store/noticeStore';
import { useActionMutation } from '../api/actions';
import { FormDialog } from './ui';

/** Calls `action` with `input` once confirmed. Other props go to FormDialog. */
const ConfirmActionDialog = ({ action, input, successMessage, onClose, ...dialogProps }) => {
  const mutation = useActionMutation(action, {
    onSuccess: () => {
      showToast(successMessage);
      onClose();
    },
  });
  return (
    <FormDialog
      mutation={mutation}
      onSubmit={() => mutation.mutate(input)}
      onClose={onClose}
      {...dialogProps}
    />
  );
};

export default ConfirmActionDialog;
