import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TextInput as PaperTextInput, type TextInputProps as PaperTextInputProps } from 'react-native-paper';
import { TYPOGRAPHY, type TextVariant } from '../../theme/typography';

export interface TextInputProps extends Omit<PaperTextInputProps, 'label' | 'error' | 'ref'> {
  label: string;
  variant?: TextVariant;
}

/** Paper's input without its decoration. `label` is for screen readers only. */
export function TextInput({ label, variant = 'body', contentStyle, ...props }: TextInputProps): ReactNode {
  return (
    <PaperTextInput
      dense
      // Removes Paper's cap of 150% on the system text size.
      maxFontSizeMultiplier={0}
      aria-label={label}
      underlineStyle={styles.underline}
      style={styles.container}
      contentStyle={[TYPOGRAPHY[variant], styles.content, contentStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  container: { backgroundColor: 'transparent', paddingHorizontal: 0 },
  underline: { display: 'none' },
  content: { minWidth: 0, paddingTop: 0, paddingBottom: 0 },
});
