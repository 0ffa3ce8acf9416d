import RedeemInviteScreen from '../../screens/auth/RedeemInviteScreen';

export default { signedOut: { RedeemInvite: RedeemInviteScreen } };
