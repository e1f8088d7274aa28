import { useState } from 'react';
import { sameValue } from '../../../domain';

/**
 * A form's values: the stored ones, under whatever the person changed. An untouched field follows
 * the record, so that a colleague's edit or an import shows up and is never written over.
 */
export function useRecordDraft<Values extends object>(blank: Values, record: object | undefined) {
  // `before` holds each edited field as it stood at its first edit.
  const [{ before, edits }, setDraft] = useState<Record<'before' | 'edits', Partial<Values>>>({
    before: {},
    edits: {},
  });
  const stored = { ...blank, ...(record && pick(record, blank)) };
  return {
    values: { ...stored, ...edits },
    before,
    edits,
    unsaved: !sameValue(before, edits),
    set: (changes: Partial<Values>) =>
      setDraft((draft) => ({
        before: { ...pick(stored, changes), ...draft.before },
        edits: { ...draft.edits, ...changes },
      })),
  };
}

const pick = (record: object, shape: object) =>
  Object.fromEntries(Object.entries(record).filter(([key]) => key in shape));
