import { useNavigation } from '@react-navigation/native';

const SIGN_IN_SCREEN_NAMES = ['SignIn', 'SignUp', 'PasswordReset'];

/** Returns `finishSignIn()`, which goes back to the screen that the user was on before the sign-in screens. */
export default function useFinishSignIn() {
  const navigation = useNavigation();
  return () => {
    // A slow answer may arrive after the user has left.
    if (navigation.isFocused()) {
      const { routes } = navigation.getState();
      navigation.pop(routes.length - routes.findIndex(route => SIGN_IN_SCREEN_NAMES.includes(route.name)));
    }
  };
}
