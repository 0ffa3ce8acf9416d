import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isHighPain } from '../../../functions/domain/logs/rules';
import DataConsentGate from '../../components/log/DataConsentGate';
import HighPainAdvice from '../../components/log/HighPainAdvice';
import LogForm from '../../components/log/LogForm';
import TaskLoader from '../../components/program/TaskLoader';
import { useIsOnline } from '../../store/connectivityStore';
import { showToast } from '../../store/noticeStore';

const LogExerciseScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [hasHighPain, setHasHighPain] = useState(false);
  const closeScreen = () => navigation.popToTop();

  const handleSaved = ({ pain }) => {
    if (isHighPain(pain)) {
      setHasHighPain(true);
      return;
    }
    showToast(t(isOnline ? 'logForm.saved' : 'logForm.savedOnPhone'));
    closeScreen();
  };

  return (
    <DataConsentGate>
      <TaskLoader>
        {task =>
          hasHighPain ? (
            <HighPainAdvice therapistId={task.plan.therapistId} onClose={closeScreen} />
          ) : (
            <LogForm task={task} onSaved={handleSaved} />
          )
        }
      </TaskLoader>
    </DataConsentGate>
  );
};

export default LogExerciseScreen;
