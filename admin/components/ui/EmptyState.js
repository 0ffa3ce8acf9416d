import { TONES } from '../../../src/theme';
import Icon from './Icon';

const EmptyState = ({ icon, tone = 'tint', title, message, children }) => (
  <div className="empty-state" role="status">
    <span className="icon-well" style={TONES[tone]}>
      <Icon name={icon} />
    </span>
    <h2>{title}</h2>
    {message && <p className="muted">{message}</p>}
    {children}
  </div>
);

export default EmptyState;
