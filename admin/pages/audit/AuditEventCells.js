import { useTranslation } from 'react-i18next';
import { formatInstant } from '../../../functions/domain/time';
import { StatusPill } from '../../components/ui';
import { useTimeFormat } from '../../hooks/useTimeFormat';

export const OUTCOME_PILLS = {
  allowed: { label: 'Allowed', tone: 'success' },
  denied: { label: 'Denied', tone: 'danger' },
  refused: { label: 'Refused', tone: 'attention' },
};

/** Turns "plans.savePlan" into "Save plan", and "slotTaken" into "Slot taken". */
const formatIdentifier = identifier => {
  const words = identifier.split('.').at(-1).replace(/[A-Z]/g, ' $&').toLowerCase();
  return words[0].toUpperCase() + words.slice(1);
};

const FilterLink = ({ person, onClick }) => (
  <button type="button" className="link" title="Show only this person" onClick={onClick}>
    {person.name}
  </button>
);

const AuditEventCells = ({ event, onFilter }) => {
  const { t } = useTranslation();
  const timeFormat = useTimeFormat();
  const { actor, patient, patientIds } = event;
  return (
    <>
      <td className="nowrap">
        {timeFormat.formatDate(event.at)}
        <p className="muted small">{formatInstant(event.at, 'LTS', timeFormat)}</p>
      </td>
      <td>
        {actor ? (
          <FilterLink person={actor} onClick={() => onFilter({ actor })} />
        ) : (
          <span className="muted">{event.actorId ? 'No profile yet' : 'System or signed out'}</span>
        )}
        {event.actorRole && <p className="muted small">{t(`roles.${event.actorRole}`)}</p>}
      </td>
      <td>
        {formatIdentifier(event.action)}
        <p className="muted small">
          {[formatIdentifier(event.recordType), event.recordId].filter(Boolean).join(' · ')}
        </p>
      </td>
      <td>
        {patient ? (
          <FilterLink person={patient} onClick={() => onFilter({ patient })} />
        ) : (
          <span className="muted">
            {patientIds.length > 1 ? `${patientIds.length} patients` : '–'}
          </span>
        )}
      </td>
      <td>
        <StatusPill {...OUTCOME_PILLS[event.outcome]} />
        {event.reason && <p className="muted small">{formatIdentifier(event.reason)}</p>}
      </td>
    </>
  );
};

export default AuditEventCells;
