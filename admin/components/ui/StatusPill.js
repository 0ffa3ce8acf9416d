import { TONES } from '../../../src/theme';

const StatusPill = ({ label, tone = 'neutral' }) => (
  <span className="pill" style={TONES[tone]}>
    {label}
  </span>
);

export default StatusPill;
