import { useNavigation } from '@react-navigation/native';

/** The names of the pushed screens that are registered for the current role. */
export const useRouteNames = () => {
  const navigation = useNavigation();
  return (navigation.getParent() ?? navigation).getState().routeNames;
};
