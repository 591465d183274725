import { addListener, initial, setItems, type Action } from 'expo-quick-actions';
import { Platform } from 'react-native';
import { logError } from '../logError';
import { QUICK_ACTION_IDS, type QuickActionId, type QuickActionService } from '../types';

const IOS_ICONS: Record<QuickActionId, string> = {
  randomRecall: 'shuffle',
  newCard: 'compose',
  search: 'search',
};

let launchAction = initial;

export const quickActionService: QuickActionService = {
  setActions(actions) {
    const items = actions.map((action) => ({
      ...action,
      icon: Platform.OS === 'ios' ? IOS_ICONS[action.id] : 'ic_launcher',
    }));
    setItems(items).catch((error) => logError('setQuickActions', error));
  },

  subscribe(listener) {
    function deliverAction(action: Action | undefined): void {
      const id = QUICK_ACTION_IDS.find((knownId) => knownId === action?.id);
      if (id) listener(id);
    }
    deliverAction(launchAction);
    launchAction = undefined;
    const subscription = addListener(deliverAction);
    return () => subscription.remove();
  },
};
