import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COVER_TEXT_COLOR } from '../../theme/colors';
import { RADIUS } from '../../theme/tokens';
import { Text } from '../display/Text';
import { getCoverColor, getInitial } from './coverDesign';

export function AuthorAvatar({ name }: { name: string }): ReactNode {
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor: getCoverColor(name) }]}>
      <Text variant="title" allowFontScaling={false} style={styles.initial}>
        {getInitial(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  initial: { color: COVER_TEXT_COLOR },
});
