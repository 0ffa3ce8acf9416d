import BookingScreen from '../../screens/Booking/BookingScreen';
import ScheduleScreen from '../../screens/ScheduleScreen';
import AvailabilityScreen from '../../screens/therapist/AvailabilityScreen';

const sharedScreens = { Schedule: ScheduleScreen, Booking: BookingScreen };

export default {
  patient: sharedScreens,
  therapist: { ...sharedScreens, Availability: AvailabilityScreen },
};
