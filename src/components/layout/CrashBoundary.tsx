import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { logError } from '../../services/logError';
import { createStyleHook } from '../../theme/useColors';
import { Button } from '../controls/Button';
import { EmptyState } from '../display/EmptyState';
import { TriangleAlertIcon } from '../icons';

interface CrashBoundaryProps {
  onBack?: (() => void) | undefined;
  onCrash?: () => void;
  children: ReactNode;
}

/** Shows a way out in place of `children` when rendering them throws. Needs no navigator and no store. */
export function CrashBoundary({ onBack, onCrash, children }: CrashBoundaryProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ErrorBoundary
      onError={(error) => {
        logError('render', error);
        onCrash?.();
      }}
      fallbackRender={({ resetErrorBoundary }) => (
        <ScrollView contentContainerStyle={styles.content}>
          <EmptyState icon={TriangleAlertIcon} title={t('crash.title')} message={t('crash.message')}>
            <Button label={t('common.retry')} onPress={resetErrorBoundary} />
            {onBack && <Button variant="text" label={t('common.back')} onPress={onBack} />}
          </EmptyState>
        </ScrollView>
      )}
    >
      {children}
    </ErrorBoundary>
  );
}

const useStyles = createStyleHook((colors) => ({
  content: { flexGrow: 1, backgroundColor: colors.background },
}));
