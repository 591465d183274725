import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COVER_SPINE_COLOR, COVER_TEXT_COLOR } from '../../theme/colors';
import { Text } from '../display/Text';
import { getCoverColor, getCoverLetter } from './coverDesign';

const WIDTHS = { small: 30, medium: 48, large: 76 };
const HEIGHT_TO_WIDTH_RATIO = 1.42;

interface BookCoverProps {
  title: string;
  size: keyof typeof WIDTHS;
}

export function BookCover({ title, size }: BookCoverProps): ReactNode {
  const width = WIDTHS[size];
  const height = Math.round(width * HEIGHT_TO_WIDTH_RATIO);
  return (
    <View aria-hidden style={[styles.cover, { width, height, backgroundColor: getCoverColor(title) }]}>
      <View style={styles.spine} />
      <View style={styles.face}>
        <Text
          variant="title"
          allowFontScaling={false}
          style={{ color: COVER_TEXT_COLOR, fontSize: width * 0.46, lineHeight: width * 0.72 }}
        >
          {getCoverLetter(title)}
        </Text>
        <View style={styles.rule} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: 3,
    borderTopRightRadius: 5,
    borderBottomRightRadius: 5,
  },
  spine: { width: '8%', backgroundColor: COVER_SPINE_COLOR },
  face: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  rule: {
    position: 'absolute',
    bottom: '19%',
    width: '42%',
    height: 2,
    opacity: 0.55,
    backgroundColor: COVER_TEXT_COLOR,
  },
});
