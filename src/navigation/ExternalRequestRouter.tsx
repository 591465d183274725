import { StackActions, useNavigation, type NavigationAction } from '@react-navigation/native';
import uniqueId from 'lodash/uniqueId';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReviewPool } from '../domain/types';
import { useHasOverlay } from '../hooks/useOverlay';
import { useServices } from '../hooks/useServices';
import { useToast } from '../hooks/useToast';
import { QUICK_ACTION_IDS, type IncomingShare, type QuickActionId } from '../services/types';
import { useAppSelector } from '../store/hooks';
import { selectSettings } from '../store/selectors';
import type { StackParamList } from './types';

/** A pushed screen leaves an open form as it is underneath. */
function pushScreen<Name extends keyof StackParamList>(
  name: Name,
  params: StackParamList[Name],
): NavigationAction {
  return StackActions.push(name, params);
}

function getQuickActionTarget(id: QuickActionId, pool: ReviewPool): NavigationAction {
  if (id === 'newCard') return pushScreen('NewCard', {});
  if (id === 'randomRecall') return pushScreen('ReviewSession', { mode: 'random', pool, scope: null });
  return StackActions.popTo('Tabs', { screen: 'Search', params: { focusRequestId: uniqueId() } });
}

/** Opens the screen for a share or an app-icon action. While a sheet or a dialog is open, the request waits. */
export function ExternalRequestRouter(): null {
  const { dispatch } = useNavigation();
  const { t } = useTranslation();
  const { incomingShares, quickActions } = useServices();
  const { reviewPool } = useAppSelector(selectSettings);
  const showToast = useToast();
  const hasOverlay = useHasOverlay();
  const pendingActionsRef = useRef<NavigationAction[]>([]);

  function requestNavigation(action: NavigationAction): void {
    if (hasOverlay) pendingActionsRef.current.push(action);
    else dispatch(action);
  }

  const handleShare = useEffectEvent((share: IncomingShare) => {
    if (share.type === 'file') requestNavigation(pushScreen('Import', { file: share.file }));
    if (share.type === 'text') requestNavigation(pushScreen('NewCard', { excerpt: share.text }));
    if (share.type === 'unreadable') showToast(t('failures.receiveShare'));
  });
  const handleQuickAction = useEffectEvent((id: QuickActionId) =>
    requestNavigation(getQuickActionTarget(id, reviewPool)),
  );

  useEffect(() => incomingShares.subscribe((share) => handleShare(share)), [incomingShares]);
  useEffect(() => {
    quickActions.setActions(QUICK_ACTION_IDS.map((id) => ({ id, title: t(`quickActions.${id}`) })));
    return quickActions.subscribe((id) => handleQuickAction(id));
  }, [quickActions, t]);
  useEffect(() => {
    if (!hasOverlay) pendingActionsRef.current.splice(0).forEach((action) => dispatch(action));
  }, [dispatch, hasOverlay]);

  return null;
}
