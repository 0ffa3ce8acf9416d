import CheckInResultScreen from '../../screens/CheckInResultScreen';
import ConditionInfoScreen from '../../screens/menu/ConditionInfoScreen';
import CheckInQuestionsScreen from '../../screens/patient/CheckInQuestionsScreen';
import CheckInScreen from '../../screens/patient/CheckInScreen';
import SelfReportScreen from '../../screens/patient/SelfReportScreen';
import DiagnosesScreen from '../../screens/therapist/DiagnosesScreen';
import RecordOutcomeScreen from '../../screens/therapist/RecordOutcomeScreen';

export default {
  patient: {
    CheckIn: CheckInScreen,
    CheckInQuestions: CheckInQuestionsScreen,
    CheckInResult: CheckInResultScreen,
    RecordOutcome: SelfReportScreen,
    ConditionInfo: ConditionInfoScreen,
  },
  therapist: {
    CheckInResult: CheckInResultScreen,
    RecordOutcome: RecordOutcomeScreen,
    Diagnoses: DiagnosesScreen,
  },
};
