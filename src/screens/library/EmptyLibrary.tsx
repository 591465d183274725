import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Caption } from '../../components/display/Caption';
import { EmptyState } from '../../components/display/EmptyState';
import { ImportIcon, ShieldCheckIcon } from '../../components/icons';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { SPACING } from '../../theme/tokens';

export function EmptyLibrary(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollBody>
      <EmptyState title={t('library.emptyTitle')} message={t('library.emptyMessage')}>
        <Button icon={ImportIcon} label={t('import.title')} onPress={() => navigation.navigate('Import')} />
        <Button
          variant="text"
          label={t('importHelp.link')}
          onPress={() => navigation.navigate('ImportHelp')}
        />
        <View style={styles.privacyNote}>
          <Caption icon={ShieldCheckIcon}>{t('privacy.summary')}</Caption>
        </View>
      </EmptyState>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  privacyNote: { alignSelf: 'center', maxWidth: '100%', marginTop: SPACING.md },
});
