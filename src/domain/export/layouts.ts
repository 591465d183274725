import type { Book, Card, ExportFormat } from '../types';
import { escapeMarkdown } from './escapeMarkdown';

/** How a format writes each kind of paragraph. */
export interface ExportLayout {
  mimeType: string;
  formatHeading: (book: Book) => string;
  formatExcerpt: (excerpt: string) => string;
  formatText: (text: string) => string;
  formatField: (name: string, text: string) => string;
}

const RULE_LENGTH = 40;

function formatBlockquote(text: string): string {
  const lines = escapeMarkdown(text).split('\n');
  return lines.map((line) => (line === '' ? '>' : `> ${line}`)).join('\n');
}

export const EXPORT_LAYOUTS: Record<ExportFormat, ExportLayout> = {
  md: {
    mimeType: 'text/markdown',
    formatHeading: ({ title, author }) => `# ${escapeMarkdown(title)}\n\n${escapeMarkdown(author)}`,
    formatExcerpt: formatBlockquote,
    formatText: escapeMarkdown,
    formatField: (name, text) => `**${name}:** ${escapeMarkdown(text)}`,
  },
  txt: {
    mimeType: 'text/plain',
    formatHeading: ({ title, author }) => `${'='.repeat(RULE_LENGTH)}\n${title}\n${author}`,
    formatExcerpt: (excerpt) => `${'-'.repeat(RULE_LENGTH)}\n\n${excerpt}`,
    formatText: (text) => text,
    formatField: (name, text) => `${name}: ${text}`,
  },
};

export function formatPosition({ page, location }: Pick<Card, 'page' | 'location'>): string {
  return [page && `Page ${page}`, location && `Location ${location}`].filter(Boolean).join(' · ');
}

/** One passage with its source, for the clipboard or the share sheet. */
export function formatQuotation(card: Pick<Card, 'excerpt' | 'page' | 'location'>, book: Book): string {
  const source = [book.author, book.title, formatPosition(card)].filter(Boolean).join(', ');
  return `“${card.excerpt}”\n— ${source}`;
}
