import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SIZE } from '../../theme/tokens';
import { createStyleHook } from '../../theme/useColors';
import { Icon } from '../display/Icon';
import { CheckIcon } from '../icons';

/** The box of a checkbox. The row that contains it is the control. */
export function CheckMark({ isChecked }: { isChecked: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.box, isChecked && styles.checked]}>
      {isChecked && <Icon icon={CheckIcon} color="onPrimary" size={SIZE.smallIcon} />}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  box: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
