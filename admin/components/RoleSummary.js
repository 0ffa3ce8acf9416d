import { listLicenseStates } from '../../functions/domain/calls/licensure';
import { formatDisciplines } from '../../src/utils/formatDisciplines';

export const formatLicenses = credentials =>
  `Licensed in ${listLicenseStates(credentials).join(', ')}`;

/** `credentials` is null for a support agent. */
const RoleSummary = ({ credentials }) => {
  if (!credentials) return 'Support agent';
  return (
    <span className="lines">
      {formatDisciplines(credentials.disciplines)}
      <span className="muted small">
        {formatLicenses(credentials)} ·{' '}
        {credentials.boardCertified ? 'Board certified' : 'Not board certified'}
      </span>
    </span>
  );
};

export default RoleSummary;
