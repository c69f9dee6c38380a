import { updateOrHold, type LocalStore } from '@companion/client';
import {
  accidentReportEntity,
  editBetween,
  joinEdits,
  withEdit,
  type Fields,
  type FieldValues,
  type OwnerRow,
} from '@companion/domain';
import { z } from 'zod';

export type ReportFields = Fields<'accidentReport'>;
export type Report = OwnerRow<'accidentReport'>;

const CAPTION_OF = 'caption of ';

/** An edit to a report, and to the captions of its photos. */
export type Typing = FieldValues;

export function captionTyping(photoId: string, caption: string): Typing {
  return { [`${CAPTION_OF}${photoId}`]: caption };
}

function withoutCaptions(typed: Typing): Typing {
  return Object.fromEntries(Object.entries(typed).filter(([name]) => !name.startsWith(CAPTION_OF)));
}

// Each keystroke is kept here, and moves into the report at the next pause. As an edit of its own, every one would
// queue the whole description again.
const TYPING_KEY = 'typing';
const typingSchema = z.record(z.string(), z.unknown());

/** What was typed just before the app last ended, or since the last pause. */
export async function readTyping(store: LocalStore, id: string): Promise<Typing | undefined> {
  return (await store.kept(id, TYPING_KEY, typingSchema))?.value;
}

export async function keepTyping(store: LocalStore, id: string, changed: Typing): Promise<void> {
  await store.keep(id, TYPING_KEY, joinEdits((await readTyping(store, id)) ?? {}, changed));
}

export async function settleTyping(store: LocalStore, id: string): Promise<void> {
  const typed = await readTyping(store, id);
  if (!typed) return;
  const photos = await store.list('accidentPhoto', id);
  await store.edit(async (editor) => {
    await updateOrHold(editor, store.device, 'accidentReport', id, withoutCaptions(typed));
    for (const photo of photos) {
      const caption = typed[CAPTION_OF + photo.id];
      if (typeof caption === 'string') await editor.update('accidentPhoto', photo.id, { caption });
    }
  });
  await store.keep(id, TYPING_KEY, undefined);
}

export function withTyping<Shown extends ReportFields>(report: Shown, typed: Typing): Shown {
  const edited = withEdit(accidentReportEntity, report, withoutCaptions(typed));
  return { ...edited, ...accidentReportEntity.schema.safeParse(edited).data };
}

/** Only the values and people that differ, so that it cannot undo what another phone typed beside them. */
export function typingBetween(before: ReportFields, after: ReportFields): Typing {
  return editBetween(accidentReportEntity, before, after);
}

const turns = new WeakMap<LocalStore, Promise<unknown>>();

/** Keeping and settling both read before they write, so they take turns. */
export function inTurn<Result>(store: LocalStore, work: () => Promise<Result>): Promise<Result> {
  const result = (turns.get(store) ?? Promise.resolve()).then(work);
  turns.set(
    store,
    result.catch(() => undefined),
  );
  return result;
}
