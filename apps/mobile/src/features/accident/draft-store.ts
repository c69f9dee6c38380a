import type { LocalStore } from '@companion/client';
import { accidentReportEntity, type Fields, type OwnerRow } from '@companion/domain';
import { z } from 'zod';

export type ReportFields = Fields<'accidentReport'>;
export type Report = OwnerRow<'accidentReport'>;

const CAPTION_OF = 'caption of ';

/** Changes to a report, and to the captions of its photos. */
export type Typing = Partial<ReportFields> & Record<`${typeof CAPTION_OF}${string}`, string>;

export function captionTyping(photoId: string, caption: string): Typing {
  return { [`${CAPTION_OF}${photoId}`]: caption };
}

// Each keystroke is kept here, and moves into the report at the next pause. As an edit of its own, every one would
// queue the whole description again.
const TYPING_KEY = 'typing';
const typingSchema = z.record(z.string(), z.unknown());

async function readTyping(store: LocalStore, id: string): Promise<Record<string, unknown> | undefined> {
  return (await store.kept(id, TYPING_KEY, typingSchema))?.value;
}

export async function keepTyping(store: LocalStore, id: string, changed: Typing): Promise<void> {
  await store.keep(id, TYPING_KEY, { ...(await readTyping(store, id)), ...changed });
}

export async function settleTyping(store: LocalStore, id: string): Promise<void> {
  const typed = await readTyping(store, id);
  if (!typed) return;
  const photos = await store.list('accidentPhoto', id);
  const fields = Object.fromEntries(Object.entries(typed).filter(([name]) => !name.startsWith(CAPTION_OF)));
  await store.edit(async (editor) => {
    await editor.update('accidentReport', id, fields);
    for (const photo of photos) {
      const caption = typed[CAPTION_OF + photo.id];
      if (typeof caption === 'string') await editor.update('accidentPhoto', photo.id, { caption });
    }
  });
  await store.keep(id, TYPING_KEY, undefined);
}

/** With what was typed just before the app last ended. */
export async function withTyping(store: LocalStore, report: Report): Promise<Report> {
  return { ...report, ...accidentReportEntity.schema.parse({ ...report, ...(await readTyping(store, report.id)) }) };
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
