import { useId, useLayoutEffect, useRef } from 'react';

/** Modal while mounted. With `isDirty`, Escape does not close it. */
const Dialog = ({ title, isDirty = false, onClose, children }) => {
  const titleId = useId();
  const dialogRef = useRef(null);

  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    dialog.showModal();
    // Closing before removal returns the focus to the control that opened the dialog.
    return () => dialog.close();
  }, []);

  const handleCancel = event => {
    if (isDirty) event.preventDefault();
  };

  return (
    <dialog ref={dialogRef} aria-labelledby={titleId} onCancel={handleCancel} onClose={onClose}>
      <div className="stack">
        <h2 id={titleId}>{title}</h2>
        {children}
      </div>
    </dialog>
  );
};

export default Dialog;
