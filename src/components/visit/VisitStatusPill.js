import { useTranslation } from 'react-i18next';
import { StatusPill } from '../ui';

const STATUS_STYLES = {
  booked: { tone: 'tint', icon: 'calendar-check-outline' },
  in_progress: { tone: 'progress', icon: 'video-outline' },
  completed: { tone: 'success', icon: 'check' },
  cancelled: { tone: 'neutral', icon: 'close' },
  no_show: { tone: 'attention', icon: 'clock-alert-outline' },
};

const VisitStatusPill = ({ status }) => {
  const { t } = useTranslation();
  return <StatusPill label={t(`visits.status.${status}`)} {...STATUS_STYLES[status]} />;
};

export default VisitStatusPill;
