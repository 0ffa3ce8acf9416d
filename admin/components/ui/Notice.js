import { TONES } from '../../../src/theme';
import Icon from './Icon';

const ICONS = {
  attention: 'alert-outline',
  danger: 'alert-circle-outline',
  success: 'check-circle-outline',
};

const Notice = ({ tone, children }) => (
  <div className="notice" role={tone === 'danger' ? 'alert' : 'status'} style={TONES[tone]}>
    <Icon name={ICONS[tone]} />
    <p>{children}</p>
  </div>
);

export default Notice;
