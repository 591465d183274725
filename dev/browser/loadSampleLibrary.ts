import { parsePastedText } from '../../src/domain/import/parseImport';
import { setBookTopics } from '../../src/domain/library/books';
import { changeCardTags, updateCards } from '../../src/domain/library/cards';
import { isLibraryEmpty } from '../../src/domain/library/emptyLibrary';
import { getAllCards } from '../../src/domain/library/queries';
import { applyStatusEvent } from '../../src/domain/library/status';
import { runTaskSync } from '../../src/domain/task';
import type { Card, ChangeContext, Library } from '../../src/domain/types';
import type { Services } from '../../src/services/types';
import { createAppStore } from '../../src/store/createAppStore';
import { loadLibrary } from '../../src/store/launch';
import { writeLibrary } from '../../src/store/write';
import { importParsedFile } from '../importParsedFile';

const TAG_PATTERNS = {
  attention: /attention|interrupted|Boredom|Silence|return to/,
  craft: /ledger|editor|baker|recipe|copy out|Subtract/,
  ethics: /prune|walnut|Trust|humility/,
  thesis: /prune|Trust|sounding|safety margin/,
  time: /winters|calendar|long time|grew old|October/,
};
const TOPIC_PATTERNS = {
  Nature: /Orchard|Tides|Winter|Jardin/,
  Memory: /Orchard|Map|Ferry/,
  Society: /Republics|Bridge|Bread/,
};
const LISTED_PATTERN = /prune|ledger|Trust is|sounding|Boredom|bookkeeping|safety margin/;
const MASTERED_PATTERN =
  /Trees remember|two verbs|harbour|return to|copy out|pay attention|committee|woodpile|Yeast/;

function curateLibrary(importedLibrary: Library, context: ChangeContext): Library {
  const findCards = (pattern: RegExp): Card[] =>
    getAllCards(importedLibrary).filter((card) => pattern.test(card.excerpt));
  let library = importedLibrary;
  for (const [name, pattern] of Object.entries(TAG_PATTERNS)) {
    library = changeCardTags(library, findCards(pattern), { addedNames: [name], removedNames: [] }, context);
  }
  for (const book of importedLibrary.books) {
    const topicNames = Object.entries(TOPIC_PATTERNS).flatMap(([name, pattern]) =>
      pattern.test(book.title) ? name : [],
    );
    library = setBookTopics(library, book.id, topicNames, context);
  }
  library = updateCards(
    library,
    findCards(LISTED_PATTERN),
    (card) => applyStatusEvent(card, 'addToList'),
    context,
  );
  return updateCards(
    library,
    findCards(MASTERED_PATTERN),
    (card) => applyStatusEvent(card, 'markMastered'),
    context,
  );
}

/** Fills an empty library from the sample clippings, with some tags, topics and review progress. */
export async function loadSampleLibrary(services: Services): Promise<void> {
  const response = await fetch('/sample-clippings.txt');
  const parsedFile = runTaskSync(parsePastedText(await response.text()));
  const store = createAppStore(services);
  await store.dispatch(loadLibrary());
  const { loadStatus, library } = store.getState();
  if (loadStatus !== 'ready' || !isLibraryEmpty(library)) return;

  await store.dispatch(
    writeLibrary((emptyLibrary, context) =>
      curateLibrary(importParsedFile(emptyLibrary, parsedFile, context).library, context),
    ),
  );
}
