import ProgressScreen from '../../screens/patient/ProgressScreen';
import CaseloadScreen from '../../screens/therapist/CaseloadScreen';
import PatientDetailScreen from '../../screens/therapist/PatientDetailScreen';

export default {
  patient: { Progress: ProgressScreen },
  therapist: { Caseload: CaseloadScreen, PatientDetail: PatientDetailScreen },
};
