import { useNavigation } from '@react-navigation/native';
import { useFailureToast } from './useFailureToast';
import { useServices } from './useServices';

/** Returns a function that opens the file picker, and then the Restore screen with the picked file. */
export function useRestoreFromFile(): () => Promise<void> {
  const navigation = useNavigation();
  const { picker } = useServices();
  const tryOperation = useFailureToast();
  return async () => {
    const file = await tryOperation('pickFile', picker.pickFile());
    if (file) navigation.navigate('Restore', { file });
  };
}
