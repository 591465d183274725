import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CopyIcon, ShareIcon } from '../../components/icons';
import { MenuItem, MenuSheet } from '../../components/overlays/MenuSheet';
import { useTextSharing } from '../../hooks/useTextSharing';

export function QuotationSheet({ quotation }: { quotation: string }): ReactNode {
  const { t } = useTranslation();
  const { copyText, shareText } = useTextSharing();
  return (
    <MenuSheet title={t('card.quote')}>
      <MenuItem icon={CopyIcon} title={t('card.copyWithSource')} onPress={() => copyText(quotation)} />
      <MenuItem icon={ShareIcon} title={t('card.shareWithSource')} onPress={() => shareText(quotation)} />
    </MenuSheet>
  );
}
