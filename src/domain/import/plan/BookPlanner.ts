import { hashText } from '../../hash';
import { visitItems, type Task } from '../../task';
import { normalizeText } from '../../text';
import type { Card, ChangeContext, SourceFormat, Tombstone } from '../../types';
import { getPageNumber } from '../page';
import { DuplicateIndex, type CardFingerprint } from './DuplicateIndex';
import type { Entry } from './entry';
import {
  addImportedTag,
  appendImportedNote,
  createImportedCard,
  getNoteFingerprint,
  isUneditedImport,
  replacePassage,
} from './importedCard';
import { ZERO_COUNTS, type ImportCounts, type ImportOptions } from './types';

export interface PlanningContext extends ChangeContext, ImportOptions {
  format: SourceFormat;
  /** Returns the id of the tag named `name`, which is created if necessary. */
  getTagId: (name: string) => string;
}

/** Compares consolidated entries with one book of the library, and collects the resulting changes. */
export class BookPlanner {
  readonly counts: ImportCounts = { ...ZERO_COUNTS };
  readonly changedCardsById = new Map<string, Card>();
  readonly restoredTombstones: Tombstone[] = [];

  private readonly storedCardsById = new Map<string, Card>();
  private readonly keptTexts = new Set<string>();
  private readonly duplicateIndex: DuplicateIndex;
  private readonly bookId: string;
  private readonly context: PlanningContext;

  constructor(bookId: string, context: PlanningContext) {
    this.duplicateIndex = new DuplicateIndex(context.format);
    this.bookId = bookId;
    this.context = context;
  }

  addStoredCard(card: Card): void {
    this.storedCardsById.set(card.id, card);
    this.duplicateIndex.addCard(card);
  }

  addTombstone(tombstone: Tombstone): void {
    this.duplicateIndex.addTombstone(tombstone);
    if (!this.context.shouldRestoreDeleted) this.duplicateIndex.addNotes(tombstone.source);
  }

  *planEntries(entries: Entry[]): Task<void> {
    for (const entry of entries.concat(entries.flatMap(({ notes }) => notes)))
      this.keptTexts.add(entry.normalizedText);
    yield* visitItems(entries, (entry) => this.planEntry(entry));
  }

  private planEntry(entry: Entry): void {
    const matches = this.duplicateIndex.findMatches(entry);
    const card = this.findCard(matches);
    const outdatedCard = this.findOutdatedCard(entry);
    if (outdatedCard && (matches.length === 0 || outdatedCard === card)) {
      this.planTagsAndNotes(entry, this.upgradeCard(outdatedCard, entry), []);
    } else if (card) {
      this.counts.duplicateCount += 1;
      this.planTagsAndNotes(entry, card, matches);
    } else if (matches.length === 0 || this.context.shouldRestoreDeleted) {
      this.planTagsAndNotes(entry, this.addCard(entry, matches), []);
    } else {
      this.counts.leftOutCount += 1 + entry.notes.length;
    }
  }

  /** Gives `originalCard` each tag and note of `entry` that neither it nor any of `matches` has had before. */
  private planTagsAndNotes(entry: Entry, originalCard: Card, matches: CardFingerprint[]): void {
    let card = originalCard;
    const tagNames = [entry, ...entry.supersededEntries].flatMap(({ clipping }) => clipping.tags ?? []);
    for (const name of tagNames) card = this.planTag(name, card, matches);
    for (const note of entry.notes) card = this.planNote(note, card, matches);
  }

  private findCard(matches: CardFingerprint[]): Card | undefined {
    const cardId = matches.find((match) => match.cardId)?.cardId;
    return cardId ? (this.changedCardsById.get(cardId) ?? this.storedCardsById.get(cardId)) : undefined;
  }

  /** Finds the card that an earlier import made from an earlier version of `entry`, if it is unedited. */
  private findOutdatedCard(entry: Entry): Card | undefined {
    for (const version of entry.supersededEntries) {
      // A card with this text belongs to the entry that keeps it.
      if (this.keptTexts.has(version.normalizedText)) continue;
      const card = this.findCard(this.duplicateIndex.findMatches(version));
      if (card?.source.format === this.context.format && isUneditedImport(card, version)) return card;
    }
    return undefined;
  }

  private upgradeCard(outdatedCard: Card, entry: Entry): Card {
    const laterVersion = createImportedCard(entry, this.bookId, this.context.format, this.context);
    const card = this.updateCard(replacePassage(outdatedCard, laterVersion));
    this.duplicateIndex.addCard(card);
    this.counts.mergedVersionCount += 1;
    return card;
  }

  private addCard(entry: Entry, matches: CardFingerprint[]): Card {
    const card = createImportedCard(entry, this.bookId, this.context.format, this.context);
    this.changedCardsById.set(card.id, card);
    this.duplicateIndex.addCard(card);
    for (const { tombstone } of matches) if (tombstone) this.restoredTombstones.push(tombstone);
    this.counts.addedCount += 1;
    return card;
  }

  private updateCard(card: Card): Card {
    const updatedCard = { ...card, updatedAt: this.context.now };
    this.changedCardsById.set(card.id, updatedCard);
    return updatedCard;
  }

  private planTag(name: string, card: Card, matches: CardFingerprint[]): Card {
    const tagHash = hashText(normalizeText(name));
    if ([card, ...matches].some(({ source }) => source.tagHashes.includes(tagHash))) return card;
    return this.updateCard(addImportedTag(card, this.context.getTagId(name), tagHash));
  }

  private planNote(note: Entry, card: Card, matches: CardFingerprint[]): Card {
    if (this.wasAttached(note, card, matches)) {
      this.counts.duplicateCount += 1;
      return card;
    }
    const annotatedCard = this.wasImportedAsCard(note) ? null : appendImportedNote(card, note);
    if (!annotatedCard) {
      this.planEntry(note);
      return card;
    }
    this.counts.attachedNoteCount += 1;
    return this.updateCard(annotatedCard);
  }

  private wasAttached(note: Entry, card: Card, matches: CardFingerprint[]): boolean {
    const fingerprint = getNoteFingerprint(note);
    // As a file grows, a new highlight can become the best target for a note that has joined another.
    if (!note.clipping.parent && this.duplicateIndex.hasNote(fingerprint)) return true;
    return [card, ...matches].some(({ source }) =>
      source.notes.some(({ textHash }) => textHash === fingerprint.textHash),
    );
  }

  /** Whether an earlier import stored `note` as a card, because it had no highlight or did not fit. */
  private wasImportedAsCard(note: Entry): boolean {
    const page = getPageNumber(note.clipping);
    return this.duplicateIndex
      .findMatches(note)
      .some(({ source }) => source.page === page || source.format !== this.context.format);
  }
}
