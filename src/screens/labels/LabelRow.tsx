import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/controls/IconButton';
import { TouchableRow } from '../../components/controls/Row';
import { RowWithActions } from '../../components/controls/RowWithActions';
import { EllipsisVerticalIcon } from '../../components/icons';
import { createLabelOption } from '../../components/pickers/options';
import type { LabelUsage } from '../../domain/library/labelUsage';
import type { LabelKind } from '../../domain/types';
import { useOpenOverlay } from '../../hooks/useOverlay';
import { LabelMenu } from './LabelMenu';

export const LabelRow = memo(function LabelRow({
  kind,
  ...label
}: LabelUsage & { kind: LabelKind }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openOverlay = useOpenOverlay();
  return (
    <RowWithActions
      actions={
        <IconButton
          icon={EllipsisVerticalIcon}
          color="onSurfaceVariant"
          label={t('labels.actionsFor', { name: label.name })}
          onPress={() => openOverlay(<LabelMenu kind={kind} label={label} />)}
        />
      }
    >
      <TouchableRow
        {...createLabelOption(label, kind)}
        titleVariant="bodyStrong"
        onPress={() => navigation.navigate(kind === 'tags' ? 'Tag' : 'Topic', { labelId: label.id })}
      />
    </RowWithActions>
  );
});
