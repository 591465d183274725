import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NewBookDialog } from '../components/books/NewBookDialog';
import { FloatingButton } from '../components/controls/FloatingButton';
import { IconButton } from '../components/controls/IconButton';
import { BookPlusIcon, ImportIcon, SettingsIcon } from '../components/icons';
import { Screen } from '../components/layout/Screen';
import { TabHeader } from '../components/layout/TabHeader';
import { countCards } from '../domain/library/queries';
import { useOpenOverlay } from '../hooks/useOverlay';
import { formatLibrarySize } from '../i18n/formatting';
import { useAppSelector } from '../store/hooks';
import { selectBooks, selectLibrary } from '../store/selectors';
import { EmptyLibrary } from './library/EmptyLibrary';
import { LibraryList } from './library/LibraryList';

export function LibraryScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openOverlay = useOpenOverlay();
  const bookCount = useAppSelector((state) => selectBooks(state).length);
  const cardCount = useAppSelector((state) => countCards(selectLibrary(state)));
  const hasBooks = bookCount > 0;

  function addBook(): void {
    void openOverlay(<NewBookDialog onCreated={(bookId) => navigation.navigate('Book', { bookId })} />);
  }

  return (
    <Screen
      header={
        <TabHeader
          title={t('library.title')}
          subtitle={hasBooks ? formatLibrarySize(bookCount, cardCount) : undefined}
        >
          <IconButton isOutlined icon={BookPlusIcon} label={t('book.new')} onPress={addBook} />
          <IconButton
            isOutlined
            icon={SettingsIcon}
            label={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
        </TabHeader>
      }
      floatingButton={
        hasBooks && (
          <FloatingButton
            icon={ImportIcon}
            label={t('import.title')}
            onPress={() => navigation.navigate('Import')}
          />
        )
      }
    >
      {hasBooks ? <LibraryList /> : <EmptyLibrary />}
    </Screen>
  );
}
