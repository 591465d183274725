import { useEffect } from 'react';
import { useServices } from '../hooks/useServices';
import { useAppSelector } from '../store/hooks';
import { selectSettings } from '../store/selectors';
import { useColors } from '../theme/useColors';

/** Keeps native UI in the app's theme, and hides the splash screen once the first screen has rendered. */
export function useSystemUi(hasRenderedScreen: boolean): void {
  const { systemUi } = useServices();
  const { background } = useColors();
  const appearance = useAppSelector((state) => selectSettings(state).appearance);

  useEffect(() => {
    systemUi.setAppearance(appearance);
    systemUi.setBackgroundColor(background);
  }, [appearance, background, systemUi]);

  useEffect(() => {
    if (hasRenderedScreen) systemUi.hideSplashScreen();
  }, [hasRenderedScreen, systemUi]);
}
