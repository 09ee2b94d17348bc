// The text of the dictionary check: what was not confirmed, then the counts.

import uniq from 'lodash/uniq';

import { describePlace } from '../fault';
import type { RowOf } from '../tables';
import type { Finding, Verdict } from './compare';
import type { Headword } from './references';

export type CheckedEntry = { row: RowOf<'entries'>; findings: Finding[] };

const MAX_HEADWORDS = 8;

function describeHeadword({ arabic, forms, english }: Omit<Headword, 'isVerb'>): string {
  return [arabic, forms.length > 0 && `[${forms.join(' ')}]`, english && `"${english}"`]
    .filter(Boolean)
    .join(' ');
}

function describeFinding(row: RowOf<'entries'>, { column, verdict, cause, theirs }: Finding): string {
  const { word_id: id, arabic, plural, present, en } = row.cells;
  const ours = describeHeadword({ arabic, forms: [plural, present].filter(Boolean), english: en });
  const listed = uniq(theirs.map(describeHeadword)).slice(0, MAX_HEADWORDS).join(' | ');
  return `${describePlace(row)}: ${verdict} (${column}): ${id} ${ours}: ${cause}${listed && `; they have ${listed}`}`;
}

function share(count: number, total: number): string {
  return `${count} of ${total}${total > 0 ? ` (${((100 * count) / total).toFixed(1)}%)` : ''}`;
}

function summarize(label: string, findings: Finding[]): string {
  const count = (verdict: Verdict): number => findings.filter((each) => each.verdict === verdict).length;
  return (
    `${label}: confirmed ${share(count('confirmed'), findings.length)}, ` +
    `disagreements ${count('disagreement')}, not found ${count('not found')}`
  );
}

export function describeCheck(entries: CheckedEntry[]): string[] {
  const list = (verdict: Verdict): string[] =>
    entries.flatMap(({ row, findings }) =>
      findings.filter((each) => each.verdict === verdict).map((each) => describeFinding(row, each)),
    );
  const all = entries.flatMap(({ findings }) => findings);
  const confirmed = entries.filter(({ findings }) =>
    findings.every(({ verdict }) => verdict === 'confirmed'),
  );
  return [
    ...list('disagreement'),
    ...list('not found'),
    ...Object.entries({ arabic: 'Headwords', plural: 'Plurals', present: 'Presents' }).map(
      ([column, label]) =>
        summarize(
          label,
          all.filter((each) => each.column === column),
        ),
    ),
    `Entries confirmed in every form: ${share(confirmed.length, entries.length)}`,
  ];
}
