import LiveSessionScreen from '../../screens/LiveSession/LiveSessionScreen';

export default {
  patient: { LiveSession: LiveSessionScreen },
  therapist: { LiveSession: LiveSessionScreen },
  options: { LiveSession: { gestureEnabled: false } },
};
