import type { ReactNode } from 'react';
import { Text } from 'react-native';
import type { SearchTerm } from '../../domain/search/query';
import { buildSnippet } from '../../domain/search/snippet';
import { createStyleHook } from '../../theme/useColors';

interface SnippetProps {
  text: string;
  terms: SearchTerm[];
  /** How many characters to show before a match that lies deep in `text`. */
  leadLength: number;
}

/** The content of a `Text`, with the matches of `terms` marked. */
export function Snippet({ text, terms, leadLength }: SnippetProps): ReactNode {
  const styles = useStyles();
  return buildSnippet(text, terms, leadLength).map((span, index) =>
    span.isMatch ? (
      <Text key={index} style={styles.match}>
        {span.text}
      </Text>
    ) : (
      span.text
    ),
  );
}

const useStyles = createStyleHook((colors) => ({
  match: { color: colors.onSurface, backgroundColor: colors.searchMatch },
}));
