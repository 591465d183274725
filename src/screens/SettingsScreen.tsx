import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LinkRow } from '../components/controls/LinkRow';
import { TouchableRow } from '../components/controls/Row';
import { Icon } from '../components/display/Icon';
import { Text } from '../components/display/Text';
import { MessageSquareTextIcon, ShieldCheckIcon, TrashIcon } from '../components/icons';
import { Screen } from '../components/layout/Screen';
import { ScrollBody } from '../components/layout/ScrollBody';
import { Section } from '../components/layout/Section';
import { StackHeader } from '../components/layout/StackHeader';
import { DeleteAllDialog } from '../components/overlays/DeleteAllDialog';
import { useOpenOverlay } from '../hooks/useOverlay';
import { useServices } from '../hooks/useServices';
import type { StackScreenProps } from '../navigation/types';
import { SPACING } from '../theme/tokens';
import { ClippingsSection } from './settings/ClippingsSection';
import { PreferencesSection } from './settings/PreferencesSection';

export function SettingsScreen({ navigation }: StackScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation();
  const { appVersion } = useServices();
  const openOverlay = useOpenOverlay();
  return (
    <Screen header={<StackHeader title={t('settings.title')} />}>
      <ScrollBody>
        <ClippingsSection />
        <PreferencesSection />
        <Section title={t('settings.about')}>
          <LinkRow
            icon={ShieldCheckIcon}
            title={t('privacy.title')}
            onPress={() => navigation.navigate('Privacy')}
          />
          <LinkRow
            icon={MessageSquareTextIcon}
            title={t('feedback.title')}
            onPress={() => navigation.navigate('Feedback')}
          />
        </Section>
        <View style={styles.deletion}>
          <Section>
            <TouchableRow
              leading={<Icon icon={TrashIcon} color="error" />}
              title={t('settings.deleteAll')}
              titleColor="error"
              onPress={() => openOverlay(<DeleteAllDialog onDeleted={navigation.popToTop} />)}
            />
          </Section>
        </View>
        <Text variant="secondary" style={styles.version}>
          {t('settings.version', { version: appVersion })}
        </Text>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  deletion: { marginVertical: SPACING.stack },
  version: { textAlign: 'center' },
});
