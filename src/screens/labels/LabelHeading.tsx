import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/display/IconTile';
import { ListHeading } from '../../components/display/ListHeading';
import { LABEL_ICONS } from '../../components/pickers/options';
import type { LabelUsage } from '../../domain/library/labelUsage';
import type { LabelKind } from '../../domain/types';

export function LabelHeading({ kind, label }: { kind: LabelKind; label: LabelUsage }): ReactNode {
  const { t } = useTranslation();
  return (
    <ListHeading
      leading={<IconTile icon={LABEL_ICONS[kind]} size={48} />}
      title={label.name}
      subtitle={t(`labels.${kind}.usage`, { count: label.usageCount })}
    />
  );
}
