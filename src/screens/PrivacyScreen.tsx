import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/controls/Button';
import { CloudOffIcon, ShareIcon, SmartphoneIcon, TrashIcon, WifiOffIcon } from '../components/icons';
import { ActionPanel } from '../components/layout/ActionPanel';
import { Screen } from '../components/layout/Screen';
import { ScrollBody } from '../components/layout/ScrollBody';
import { StackHeader } from '../components/layout/StackHeader';
import type { StackScreenProps } from '../navigation/types';

const SUBJECTS = [
  { name: 'storage', icon: SmartphoneIcon },
  { name: 'network', icon: WifiOffIcon },
  { name: 'sharing', icon: ShareIcon },
  { name: 'deletion', icon: TrashIcon },
] as const;

export function PrivacyScreen({ navigation }: StackScreenProps<'Privacy'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t('privacy.title')} />}>
      <ScrollBody>
        {SUBJECTS.map(({ name, icon }) => (
          <ActionPanel
            key={name}
            icon={icon}
            title={t(`privacy.${name}.title`)}
            message={t(`privacy.${name}.message`)}
          />
        ))}
        <ActionPanel
          icon={CloudOffIcon}
          title={t('privacy.backup.title')}
          message={t('privacy.backup.message')}
        >
          <Button label={t('backup.title')} onPress={() => navigation.navigate('Backup')} />
        </ActionPanel>
      </ScrollBody>
    </Screen>
  );
}
