import ExerciseScreen from '../../screens/patient/ExerciseScreen';
import ExercisesScreen from '../../screens/patient/ExercisesScreen';
import LogExerciseScreen from '../../screens/patient/LogExerciseScreen';
import LogHistoryScreen from '../../screens/patient/LogHistoryScreen';
import PatientHomeScreen from '../../screens/patient/PatientHomeScreen';
import WorkoutScreen from '../../screens/patient/WorkoutScreen';

export default {
  patient: {
    Home: PatientHomeScreen,
    Exercises: ExercisesScreen,
    Exercise: ExerciseScreen,
    LogExercise: LogExerciseScreen,
    LogHistory: LogHistoryScreen,
    Workout: WorkoutScreen,
  },
};
