import { Field } from '../../components/ui';

const DateFilter = ({ label, onChange }) => {
  // Typing a year passes through 0002, 0020 and 0202, which `min` makes invalid.
  const handleChange = ({ target }) => {
    const isComplete = target.value !== '' && target.validity.valid;
    onChange(isComplete ? target.value : undefined);
  };
  return (
    <Field type="date" label={label} min="2000-01-01" max="2199-12-31" onChange={handleChange} />
  );
};

export default DateFilter;
