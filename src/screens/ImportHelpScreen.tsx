import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BookOpenIcon, FileTextIcon, ShareIcon, SmartphoneIcon } from '../components/icons';
import { ActionPanel } from '../components/layout/ActionPanel';
import { Screen } from '../components/layout/Screen';
import { ScrollBody } from '../components/layout/ScrollBody';
import { StackHeader } from '../components/layout/StackHeader';

const SOURCES = [
  { name: 'kindle', icon: BookOpenIcon },
  { name: 'kindleApp', icon: SmartphoneIcon },
  { name: 'readwise', icon: FileTextIcon },
  { name: 'koreader', icon: BookOpenIcon },
  { name: 'kobo', icon: BookOpenIcon },
  { name: 'other', icon: ShareIcon },
] as const;

export function ImportHelpScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t('importHelp.title')} />}>
      <ScrollBody>
        {SOURCES.map(({ name, icon }) => (
          <ActionPanel
            key={name}
            icon={icon}
            title={t(`importHelp.${name}.title`)}
            message={t(`importHelp.${name}.message`)}
          />
        ))}
      </ScrollBody>
    </Screen>
  );
}
