import { useState } from 'react';
import PersonPicker from '../../components/PersonPicker';
import { Button, Dialog } from '../../components/ui';

const PersonFilter = ({ label, roles, value, onChange }) => {
  const [isOpen, setIsOpen] = useState(false);
  const [candidate, setCandidate] = useState(value);
  const valueText = value?.name ?? 'Anyone';

  const openDialog = () => {
    setCandidate(value);
    setIsOpen(true);
  };

  const applyFilter = person => {
    onChange(person);
    setIsOpen(false);
  };

  return (
    <div className="field">
      <span className="field-label">{label}</span>
      <button
        type="button"
        className="input input-button"
        aria-label={`${label}: ${valueText}`}
        aria-haspopup="dialog"
        onClick={openDialog}
      >
        {valueText}
      </button>
      {isOpen && (
        <Dialog title={`Filter by ${label.toLowerCase()}`} onClose={() => setIsOpen(false)}>
          <PersonPicker
            label={label}
            filter={{ roles }}
            emptyMessage="Try the start of a first or last name, or an email address."
            value={candidate}
            onChange={setCandidate}
          />
          <div className="actions">
            <Button variant="text" label="Show anyone" onClick={() => applyFilter(undefined)} />
            <Button label="Apply" isDisabled={!candidate} onClick={() => applyFilter(candidate)} />
          </div>
        </Dialog>
      )}
    </div>
  );
};

export default PersonFilter;
