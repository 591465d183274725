import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { CardReference } from '../domain/library/queries';
import type { SessionOptions } from '../domain/review/session';
import type { Scope } from '../domain/types';
import type { IncomingFile } from '../services/types';

export type TabParamList = {
  Library: undefined;
  /** A new `focusRequestId` puts the cursor in the search field. */
  Search: { focusRequestId: string } | undefined;
  Labels: undefined;
  Review: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList>;
  Import: { file: IncomingFile } | undefined;
  ImportHelp: undefined;
  Book: { bookId: string };
  Author: { authorKey: string };
  Tag: { labelId: string };
  Topic: { labelId: string };
  Card: CardReference;
  NewCard: { bookId?: string; excerpt?: string };
  ReviewSession: SessionOptions;
  Export: { scope: Scope } | undefined;
  ExportHistory: undefined;
  Settings: undefined;
  Backup: undefined;
  Restore: { file: IncomingFile };
  Privacy: undefined;
  Feedback: undefined;
  Recovery: undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;
export type TabScreenProps<Name extends keyof TabParamList> = BottomTabScreenProps<TabParamList, Name>;

/* eslint-disable @typescript-eslint/no-namespace, @typescript-eslint/no-empty-object-type --
   React Navigation types useNavigation through this global interface. */
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
