import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../../theme/useColors';
import type { IconComponent } from '../icons';
import { Icon } from './Icon';

interface IconTileProps {
  icon: IconComponent;
  size?: number;
}

export function IconTile({ icon, size = 32 }: IconTileProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size / 4 }]}>
      <Icon icon={icon} color="onPrimaryContainer" size={size / 2} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  tile: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.primaryContainer },
}));
