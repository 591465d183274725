import type { AppPage } from '../AppPage';

/** Walks through some screens, and calls `capture` on each state. */
export type Scene = (
  app: AppPage,
  capture: (name: string, delayMs?: number) => Promise<void>,
) => Promise<void>;
