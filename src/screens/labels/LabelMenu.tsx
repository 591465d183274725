import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PencilIcon, TrashIcon } from '../../components/icons';
import { MenuItem, MenuSheet } from '../../components/overlays/MenuSheet';
import { deleteLabel } from '../../domain/library/labels';
import type { LabelUsage } from '../../domain/library/labelUsage';
import type { LabelKind } from '../../domain/types';
import { useConfirm } from '../../hooks/useConfirm';
import { useOpenOverlay } from '../../hooks/useOverlay';
import { useSaveChange } from '../../hooks/useSaveChange';
import { LabelNameDialog } from './LabelNameDialog';

interface LabelMenuProps {
  kind: LabelKind;
  label: LabelUsage;
  /** Menu items that come before Rename and Delete. */
  children?: ReactNode;
}

export function LabelMenu({ kind, label, children }: LabelMenuProps): ReactNode {
  const { t } = useTranslation();
  const openOverlay = useOpenOverlay();
  const confirm = useConfirm();
  const saveChange = useSaveChange();
  const values = { name: label.name, count: label.usageCount };

  async function confirmDeletion(): Promise<void> {
    const isConfirmed =
      label.usageCount === 0 ||
      (await confirm({
        title: t('labels.deleteTitle', { name: label.name }),
        message: t(`labels.${kind}.deleteMessage`, values),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      }));
    if (!isConfirmed) return;
    await saveChange(
      (library, context) => deleteLabel(library, kind, label.id, context),
      t(`labels.${kind}.deleted`, values),
    );
  }

  return (
    <MenuSheet title={label.name}>
      {children}
      <MenuItem
        icon={PencilIcon}
        title={t(`labels.${kind}.rename`)}
        onPress={() => openOverlay(<LabelNameDialog kind={kind} label={label} />)}
      />
      <MenuItem isDestructive icon={TrashIcon} title={t(`labels.${kind}.delete`)} onPress={confirmDeletion} />
    </MenuSheet>
  );
}
