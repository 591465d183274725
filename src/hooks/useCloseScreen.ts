import { StackActions, useNavigation, useRoute } from '@react-navigation/native';

/** For closing after an `await`: `goBack` would close whichever screen is on top by then. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  const { key } = useRoute();
  return () => {
    const state = navigation.getState();
    if (!state?.routes.some((route) => route.key === key)) return;
    navigation.dispatch({ ...StackActions.pop(), source: key, target: state.key });
  };
}
