import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/** Closes the screen once the record that it shows is deleted. Until it has closed, returns the last version. */
export function useScreenRecord<Item>(record: Item | undefined): Item | undefined {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [lastRecord, setLastRecord] = useState(record);
  if (record !== undefined && record !== lastRecord) setLastRecord(record);

  const shouldClose = isFocused && record === undefined;
  useEffect(() => {
    if (shouldClose) navigation.goBack();
  }, [navigation, shouldClose]);

  return record ?? lastRecord;
}
