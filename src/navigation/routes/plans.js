import LibraryExerciseScreen from '../../screens/therapist/LibraryExerciseScreen';
import LibraryScreen from '../../screens/therapist/LibraryScreen';
import PlanEditorScreen from '../../screens/therapist/PlanEditorScreen';
import PlanHistoryScreen from '../../screens/therapist/PlanHistoryScreen';

export default {
  therapist: {
    Library: LibraryScreen,
    LibraryExercise: LibraryExerciseScreen,
    PlanEditor: PlanEditorScreen,
    PlanHistory: PlanHistoryScreen,
  },
};
