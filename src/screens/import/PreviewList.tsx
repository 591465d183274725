import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TouchableRow } from '../../components/controls/Row';
import { TextButton } from '../../components/controls/TextButton';
import { Icon } from '../../components/display/Icon';
import { ChevronDownIcon, ChevronRightIcon } from '../../components/icons';
import { ScreenList } from '../../components/layout/ScreenList';
import { SectionItem, SectionTitle } from '../../components/layout/Section';
import type { UnparsedReason } from '../../domain/import/types';
import { toggleMember } from '../../domain/sets';
import type { ImportPreview } from '../../store/imports';
import { SIZE } from '../../theme/tokens';
import { BookPlanRow } from './BookPlanRow';
import { buildPreviewItems, type PreviewItem } from './previewItems';
import { RawBlock } from './RawBlock';

interface PreviewListProps {
  preview: ImportPreview;
  excludedKeys: ReadonlySet<string>;
  onChangeExcludedKeys: (keys: ReadonlySet<string>) => void;
  header: ReactElement;
}

export function PreviewList({
  preview,
  excludedKeys,
  onChangeExcludedKeys,
  header,
}: PreviewListProps): ReactNode {
  const { t } = useTranslation();
  const [expandedReason, setExpandedReason] = useState<UnparsedReason | null>(null);
  const items = useMemo(() => buildPreviewItems(preview, expandedReason), [expandedReason, preview]);
  const { bookPlans } = preview.plan;
  const areAllIncluded = excludedKeys.size === 0;

  function renderContent(item: PreviewItem): ReactElement {
    switch (item.type) {
      case 'booksTitle':
        return (
          <View style={styles.title}>
            <SectionTitle>{t('units.books', { count: bookPlans.length })}</SectionTitle>
            {bookPlans.length > 1 && (
              <TextButton
                label={areAllIncluded ? t('common.selectNone') : t('common.selectAll')}
                onPress={() =>
                  onChangeExcludedKeys(new Set(areAllIncluded ? bookPlans.map(({ key }) => key) : []))
                }
              />
            )}
          </View>
        );
      case 'book':
        return (
          <BookPlanRow
            bookPlan={item.bookPlan}
            isIncluded={!excludedKeys.has(item.key)}
            onToggle={() => onChangeExcludedKeys(toggleMember(excludedKeys, item.key))}
          />
        );
      case 'unparsedTitle':
        return (
          <View style={styles.title}>
            <SectionTitle>{t('import.unparsedBlocks')}</SectionTitle>
          </View>
        );
      case 'reason': {
        const isExpanded = item.reason === expandedReason;
        return (
          <TouchableRow
            title={t(`import.reasons.${item.reason}`, { count: item.blockCount })}
            aria-expanded={isExpanded}
            trailing={<Icon icon={isExpanded ? ChevronDownIcon : ChevronRightIcon} />}
            onPress={() => setExpandedReason(isExpanded ? null : item.reason)}
          />
        );
      }
      case 'block':
        return <RawBlock block={item.block} />;
    }
  }

  return (
    <ScreenList
      data={items}
      initialNumToRender={12}
      ListHeaderComponent={header}
      renderItem={({ item }) =>
        'index' in item ? (
          <SectionItem index={item.index} itemCount={item.itemCount}>
            {renderContent(item)}
          </SectionItem>
        ) : (
          renderContent(item)
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: SIZE.touchTarget,
  },
});
