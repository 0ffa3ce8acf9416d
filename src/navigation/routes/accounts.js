import ResetPasswordScreen from '../../screens/auth/ResetPasswordScreen';
import SignInScreen from '../../screens/auth/SignInScreen';
import SignUpScreen from '../../screens/auth/SignUpScreen';
import AccessLogScreen from '../../screens/menu/AccessLogScreen';
import ChangeEmailScreen from '../../screens/menu/ChangeEmailScreen';
import ChangePasswordScreen from '../../screens/menu/ChangePasswordScreen';
import ConsentsScreen from '../../screens/menu/ConsentsScreen';
import DeleteAccountScreen from '../../screens/menu/DeleteAccountScreen';
import EditDetailsScreen from '../../screens/menu/EditDetailsScreen';
import MenuScreen from '../../screens/menu/MenuScreen';
import ProfileScreen from '../../screens/menu/ProfileScreen';

const SHARED_SCREENS = {
  Menu: MenuScreen,
  Profile: ProfileScreen,
  EditDetails: EditDetailsScreen,
  ChangeEmail: ChangeEmailScreen,
  ChangePassword: ChangePasswordScreen,
  DeleteAccount: DeleteAccountScreen,
};

export default {
  signedOut: { SignIn: SignInScreen, SignUp: SignUpScreen, ResetPassword: ResetPasswordScreen },
  patient: { ...SHARED_SCREENS, Consents: ConsentsScreen, AccessLog: AccessLogScreen },
  therapist: SHARED_SCREENS,
};
