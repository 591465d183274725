import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useCloseOverlay } from '../../hooks/useOverlay';
import { TouchableRow } from '../controls/Row';
import { Icon } from '../display/Icon';
import type { IconComponent } from '../icons';
import { Sheet } from './Sheet';

interface MenuItemProps {
  icon: IconComponent;
  title: string;
  isDestructive?: boolean;
  onPress: () => unknown;
}

export function MenuItem({ icon, title, isDestructive, onPress }: MenuItemProps): ReactNode {
  const close = useCloseOverlay();
  return (
    <TouchableRow
      title={title}
      titleColor={isDestructive ? 'error' : 'onSurface'}
      leading={<Icon icon={icon} color={isDestructive ? 'error' : 'onSurfaceVariant'} />}
      onPress={() => {
        close();
        onPress();
      }}
    />
  );
}

export function MenuSheet({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Sheet title={title}>
      <ScrollView>{children}</ScrollView>
    </Sheet>
  );
}
