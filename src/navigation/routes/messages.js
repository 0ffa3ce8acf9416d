import SupportScreen from '../../screens/menu/SupportScreen';

const sharedScreens = { Support: SupportScreen };

export default { patient: sharedScreens, therapist: sharedScreens };
