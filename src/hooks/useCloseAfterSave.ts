import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/**
 * Returns `isSaved`, and a function that sets it and closes the screen. The screen closes after the
 * next render, so that a DiscardGuard that depends on `isSaved` no longer blocks the navigation.
 */
export function useCloseAfterSave(): [boolean, () => void] {
  const navigation = useNavigation();
  const [isSaved, setIsSaved] = useState(false);

  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  return [isSaved, () => setIsSaved(true)];
}
