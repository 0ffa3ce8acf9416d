import Button from './Button';
import Dialog from './Dialog';
import ErrorNotice from './ErrorNotice';

/** A dialog whose submit button runs `mutation`, through `onSubmit`, and shows its error. */
const FormDialog = ({
  title,
  submitLabel,
  mutation,
  canSubmit = true,
  isDestructive,
  isDirty,
  onSubmit,
  onClose,
  children,
}) => {
  const submitForm = event => {
    event.preventDefault();
    onSubmit();
  };

  return (
    <Dialog title={title} isDirty={isDirty || mutation.isPending} onClose={onClose}>
      <form className="stack" noValidate onSubmit={submitForm}>
        {children}
        <ErrorNotice error={mutation.error} />
        <div className="actions">
          <Button variant="text" label="Cancel" isDisabled={mutation.isPending} onClick={onClose} />
          <Button
            type="submit"
            variant={isDestructive ? 'danger' : 'filled'}
            label={submitLabel}
            isDisabled={!canSubmit}
            isLoading={mutation.isPending}
          />
        </div>
      </form>
    </Dialog>
  );
};

export default FormDialog;
