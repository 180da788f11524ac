import { useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { type SessionInput, toSessionInput } from './sessionFormSchema';
import { toInstant } from '@/lib/domain/common/dates';
import {
  appendLine,
  parseDebrief,
  parseSession,
  type SpokenSession,
} from '@/lib/domain/speech/parseSession';
import type { Session } from '@/types/records';
import { useProfile } from '@/hooks/account/useProfile';
import { useServices } from '@/hooks/runtime/useRuntime';

const INPUT_NAMES = [
  ['type', 'type'],
  ['startAt', 'startAt'],
  ['durationSec', 'duration'],
  ['rpe', 'rpe'],
  ['rounds', 'roundSetup'],
  ['sparringPartner', 'sparringPartner'],
  ['mode', 'mode'],
  ['distanceM', 'distance'],
] as const satisfies readonly [keyof Session, keyof SessionInput][];
const EMPTY_READING: SpokenSession = { fields: { notes: '' }, assumptions: [] };

export interface SpokenSessionInput {
  text: string;
  reading: SpokenSession;
  /** Replaces the text, and with it the values that it filled. */
  changeText: (text: string) => void;
  /** Starts a new text, and keeps the values that the previous one filled. */
  addUtterance: (text: string) => void;
}

/** Keeps the form in step with a spoken or typed sentence. A saved session takes only RPE and notes. */
export function useSpokenSession(
  form: UseFormReturn<SessionInput, unknown, Session>,
  original: Session,
  isNew: boolean,
): SpokenSessionInput {
  const { clock } = useServices();
  const { distanceUnit } = useProfile();
  const [{ text, reading }, setState] = useState({ text: '', reading: EMPTY_READING });
  const baselineRef = useRef(toSessionInput(original, distanceUnit));

  function parseText(nextText: string): SpokenSession {
    if (!nextText.trim()) return EMPTY_READING;
    if (!isNew) return { fields: parseDebrief(nextText), assumptions: [] };
    const { fields, assumptions } = parseSession(nextText, clock.now(), baselineRef.current.type);
    const originalStartMs = Date.parse(original.startAt);
    // Unless a start was said or picked, a new duration keeps the session's end.
    if (fields.durationSec && +baselineRef.current.startAt === originalStartMs)
      fields.startAt ??= toInstant(
        originalStartMs + (original.durationSec - fields.durationSec) * 1000,
      );
    return { fields, assumptions };
  }

  /** Writes only the fields whose reading changed, so that manual edits of the others stay. */
  function applyText(nextText: string, previous: SpokenSession): void {
    if (previous === EMPTY_READING) baselineRef.current = { ...form.getValues() };
    const next = parseText(nextText);
    const spokenInput = toSessionInput({ ...original, ...next.fields }, distanceUnit);
    const options = { shouldDirty: true, shouldValidate: form.formState.isSubmitted };
    for (const [field, name] of INPUT_NAMES) {
      if (JSON.stringify(next.fields[field]) === JSON.stringify(previous.fields[field])) continue;
      form.setValue(
        name,
        (field in next.fields ? spokenInput : baselineRef.current)[name],
        options,
      );
    }
    const notes = form.getValues('notes');
    const ownNotes = notes.endsWith(previous.fields.notes)
      ? notes.slice(0, notes.length - previous.fields.notes.length)
      : notes.replace(previous.fields.notes, '');
    form.setValue('notes', appendLine(ownNotes, next.fields.notes), options);
    setState({ text: nextText, reading: next });
  }

  return {
    text,
    reading,
    changeText: (nextText) => applyText(nextText, reading),
    addUtterance: (nextText) => applyText(nextText, EMPTY_READING),
  };
}
