import { ActivityIndicator } from 'react-native';
import { COLORS } from '../../theme';
import { Icon } from '../ui';

const ReadinessIcon = ({ isChecking, isReady }) => {
  if (isChecking) return <ActivityIndicator aria-hidden color={COLORS.action} />;
  if (isReady) return <Icon name="check-circle" color={COLORS.success} />;
  return <Icon name="alert-outline" color={COLORS.attention} />;
};

export default ReadinessIcon;
