import { useId } from 'react';
import { describeError } from '../../../src/utils/describeError';

/** A labeled input, select or textarea, chosen by `as`. Other props go to that element. */
const Field = ({ as: Control = 'input', label, hint, error, ...props }) => {
  const id = useId();
  const description = describeError(error) ?? hint;
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      <Control
        id={id}
        className="input"
        aria-invalid={Boolean(error)}
        aria-describedby={description && `${id}-description`}
        {...props}
      />
      {description && (
        <p id={`${id}-description`} className={error ? 'field-error' : 'muted small'}>
          {description}
        </p>
      )}
    </div>
  );
};

export default Field;
