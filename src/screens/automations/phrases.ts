/** A part of an automation's sentence. `subject` is the name or value that is emphasised. */
export interface Phrase {
  before: string;
  subject: string;
  after: string;
}

/** A private-use character, which occurs in no translation. */
const SUBJECT_MARKER = '\ue000';

/** Splits a translation at its subject without parsing the user's text as markup. */
export function createPhrase(subject: string, translateText: (marker: string) => string): Phrase {
  const [before = '', after = ''] = translateText(SUBJECT_MARKER).split(SUBJECT_MARKER);
  return { before, subject, after };
}
