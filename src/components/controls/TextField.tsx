import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { FieldError } from '../../domain/validation';
import { SPACING } from '../../theme/tokens';
import { createStyleHook } from '../../theme/useColors';
import { Text } from '../display/Text';
import { Panel } from '../layout/Panel';
import { FieldErrorText } from './FieldErrorText';
import { TextInput, type TextInputProps } from './TextInput';

/** The input reaches up over its label by this much, so that a tap anywhere in the box focuses it. */
const LABEL_OVERLAP = 26;

export interface TextFieldProps extends TextInputProps {
  error?: FieldError | undefined;
}

export function TextField({ error, contentStyle, ...inputProps }: TextFieldProps): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <Panel style={[styles.box, isFocused && styles.focused, error && styles.invalid]}>
        <Text aria-hidden variant="secondary" style={styles.label}>
          {inputProps.label}
        </Text>
        <TextInput
          {...inputProps}
          contentStyle={[styles.input, contentStyle]}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
      </Panel>
      {error && <FieldErrorText error={error} />}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  field: { gap: SPACING.xs },
  box: { paddingVertical: 0 },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  label: {
    zIndex: 1,
    marginBottom: -LABEL_OVERLAP,
    paddingTop: SPACING.sm,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  input: { paddingTop: LABEL_OVERLAP, paddingBottom: 9 },
}));
