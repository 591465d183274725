import type { ReactNode } from 'react';
import { Icon } from '../display/Icon';
import { ChevronRightIcon, type IconComponent } from '../icons';
import { TouchableRow, type RowProps } from './Row';

interface LinkRowProps extends RowProps {
  icon: IconComponent;
  onPress: () => unknown;
}

/** A row that opens a screen or a sheet. */
export function LinkRow({ icon, ...props }: LinkRowProps): ReactNode {
  return (
    <TouchableRow
      leading={<Icon icon={icon} />}
      trailing={<Icon icon={ChevronRightIcon} size={18} />}
      {...props}
    />
  );
}
