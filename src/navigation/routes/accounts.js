import SignInScreen from '../../screens/auth/SignInScreen';
import MenuScreen from '../../screens/menu/MenuScreen';

export default {
  signedOut: { SignIn: SignInScreen },
  patient: { Menu: MenuScreen },
  therapist: { Menu: MenuScreen },
};
