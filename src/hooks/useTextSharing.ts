import { useTranslation } from 'react-i18next';
import { useFailureToast } from './useFailureToast';
import { useServices } from './useServices';
import { useToast } from './useToast';

interface TextSharing {
  copyText: (text: string) => Promise<unknown>;
  shareText: (text: string) => Promise<unknown>;
}

export function useTextSharing(): TextSharing {
  const { t } = useTranslation();
  const { clipboard, share } = useServices();
  const tryOperation = useFailureToast();
  const showToast = useToast();
  const showCopiedToast = (): void => showToast(t('common.copied'));
  return {
    copyText: (text) => tryOperation('copy', clipboard.copyText(text).then(showCopiedToast)),
    shareText: (text) => tryOperation('share', share.shareText(text)),
  };
}
