import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/controls/Button';
import { EmptyState } from '../components/display/EmptyState';
import { TriangleAlertIcon } from '../components/icons';
import { Screen } from '../components/layout/Screen';
import { ScrollBody } from '../components/layout/ScrollBody';
import { DeleteAllDialog } from '../components/overlays/DeleteAllDialog';
import { useExclusiveAction } from '../hooks/useExclusiveAction';
import { useOpenOverlay } from '../hooks/useOverlay';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { loadLibrary } from '../store/launch';
import { selectLoadStatus } from '../store/selectors';
import { RecoveryOptions } from './restore/RecoveryOptions';

/** Shown in place of the app when the stored library cannot be loaded. */
export function RecoveryScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const openOverlay = useOpenOverlay();
  const loadStatus = useAppSelector(selectLoadStatus);
  const [retry, isRetrying] = useExclusiveAction(() => dispatch(loadLibrary()));
  if (loadStatus === 'loading' || loadStatus === 'ready') return null;

  return (
    <Screen>
      <ScrollBody>
        <EmptyState
          icon={TriangleAlertIcon}
          title={t(`recovery.${loadStatus}.title`)}
          message={t(`recovery.${loadStatus}.message`)}
        >
          {loadStatus !== 'newer_version' && <RecoveryOptions />}
          <Button variant="secondary" label={t('common.retry')} isBusy={isRetrying} onPress={retry} />
          {loadStatus !== 'newer_version' && (
            <Button
              variant="muted"
              label={t('recovery.startEmpty')}
              onPress={() => openOverlay(<DeleteAllDialog />)}
            />
          )}
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
