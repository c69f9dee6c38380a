import { headingKey, isHistoryHeader, NO_HEADER } from './columns.ts';
import type { DateOrder } from './dates.ts';
import { Unreadable, type Entry, type HistorySheet } from './entries.ts';
import { servicesIn } from './services.ts';
import { readSpreadsheet } from './spreadsheet.ts';
import { countLineEnds, findTable, type Table } from './table.ts';

const SECTION_TITLE =
  /^"?#{1,2} ?(vehicle|log|cost\w*|fav\w+|category|pictures|services?|expense|refuell?ing|income|route|reminder)"?[,;\t "]*$/gim;

interface Section {
  text: string;
  firstLine: number;
}

type Sections = Map<string, Section>;

/** Each is parsed alone, because Drivvo's fuel header is not valid CSV and would swallow what follows it. */
function splitSections(text: string): Sections {
  const sections: Sections = new Map();
  const titles = [...text.matchAll(SECTION_TITLE)];
  const preamble = text.slice(0, titles[0]?.index ?? 0);
  // Below a spreadsheet's header, such a line is part of someone's notes.
  if (findTable(preamble, isHistoryHeader)) return sections;
  let firstLine = 1 + countLineEnds(preamble);
  for (const [position, title] of titles.entries()) {
    const name = headingKey(title[0]).replace(/s$/, '');
    const section = { text: text.slice(title.index, titles[position + 1]?.index), firstLine };
    if (name === 'service' || name === 'cost') {
      // Joined exports would otherwise lose all but one vehicle's records without a word.
      if (sections.has(name)) throw new Unreadable('This file holds several exports. Import them one at a time.');
    }
    sections.set(name, section);
    firstLine += countLineEnds(section.text);
  }
  return sections;
}

function tableOf(section: Section | undefined, isHeader: (cells: string[]) => boolean): Table | undefined {
  return section && findTable(section.text, isHeader, section.firstLine);
}

/** A table's rows by line, each with its cells by heading. */
function namedCells(section: Section | undefined, heading: string): Map<number, Record<string, string | undefined>> {
  const table = tableOf(section, (cells) => cells.some((cell) => headingKey(cell) === heading));
  const keys = table?.header.cells.map(headingKey) ?? [];
  return new Map(
    table?.rows.map(({ line, cells }) => [line, Object.fromEntries(cells.map((cell, at) => [keys[at], cell.trim()]))]),
  );
}

/** Both apps write 0 for no reading, and their point is always a decimal point. */
function readAppTable(section: Section | undefined, remark: string): HistorySheet {
  const table = tableOf(section, isHistoryHeader);
  if (!table && section?.text.trim().includes('\n')) throw new Unreadable(NO_HEADER);
  const sheet = table ? readSpreadsheet(table) : { entries: [], problems: [] };
  const entries = sheet.entries.map((entry) => ({
    ...entry,
    odometer: Number(entry.odometer) === 0 ? '' : entry.odometer,
    costs: entry.costs.map((cost) => (/^\d+\.\d{3}$/.test(cost) ? `${cost}0` : cost)),
  }));
  return { ...sheet, entries, remarks: [remark] };
}

/** Drivvo writes one row for each item on a bill. */
function readDrivvo(sections: Sections): HistorySheet {
  const sheet = readAppTable(sections.get('service'), "Drivvo's fuel and expense entries are not imported.");
  const visits = new Map<string, Entry[]>();
  for (const entry of sheet.entries) {
    const key = JSON.stringify([entry.vehicle, entry.date, entry.odometer, entry.shop]);
    if (!visits.get(key)?.push(entry)) visits.set(key, [entry]);
  }
  const entries = [...visits.values()].map((items) => ({
    ...items[0]!,
    services: items.flatMap(({ services }) => services),
    costs: items.flatMap(({ costs }) => costs),
    notes: [...new Set(items.flatMap(({ notes }) => notes || []))].join('\n'),
  }));
  return { ...sheet, entries };
}

const FUELIO_WORK = ['1', '2'];
const FUELIO_FEES = ['4', '5', '6', '7', '8', '31'];
const FUELIO_ORDERS: Record<string, DateOrder> = { d: 'dmy', M: 'mdy', y: 'ymd' };

function readFuelio(sections: Sections): HistorySheet {
  const sheet = readAppTable(sections.get('cost'), "Fuelio's fill-ups, fees and templates are not imported.");
  const [vehicle] = namedCells(sections.get('vehicle'), 'distunit').values();
  const categories = [...namedCells(sections.get('costcategorie'), 'costtypeid').values()];
  const categoryNames = new Map(categories.map(({ costtypeid, name }) => [costtypeid, name]));
  const costs = namedCells(sections.get('cost'), 'costtypeid');

  function isWork({ line, services }: Entry): boolean {
    const { costtypeid = '', istemplate, isincome } = costs.get(line) ?? {};
    if (Number(istemplate) === 1 || Number(isincome) === 1 || FUELIO_FEES.includes(costtypeid)) return false;
    const words = [categoryNames.get(costtypeid), ...services].join(', ');
    return FUELIO_WORK.includes(costtypeid) || /servic|maint|repair/i.test(words) || servicesIn(words).length > 0;
  }

  return {
    ...sheet,
    entries: sheet.entries.filter(isWork).map((entry) => ({ ...entry, vehicle: vehicle?.vin ?? '' })),
    unit: (['km', 'mi'] as const)[parseInt(vehicle?.distunit ?? '')],
    dateOrder: FUELIO_ORDERS[vehicle?.importcsvdateformat?.[0] ?? ''],
  };
}

/** Undefined unless the text is in the titled sections that Drivvo and Fuelio write. */
export function readAppExport(text: string): HistorySheet | undefined {
  const sections = splitSections(text);
  if (sections.has('service')) return readDrivvo(sections);
  if (sections.has('costcategorie') || namedCells(sections.get('cost'), 'costtypeid').size > 0)
    return readFuelio(sections);
  return ['expense', 'refuelling', 'refueling'].some((name) => sections.has(name)) || sections.size > 1
    ? { entries: [], problems: [], remarks: [] }
    : undefined;
}
