import { expect, it } from 'vitest';
import { accidentReportEntity } from './entities.ts';
import { accidentReportHtml } from './report-document.ts';
import { stillMissing } from './still-missing.ts';

const report = (fields) =>
  accidentReportEntity.schema.parse({ occurredAt: '2026-03-02T02:40:00Z', minutesEastOfUtc: -300, ...fields });
const printed = (fields, photos = []) => accidentReportHtml({ report: report(fields), photos });

it('leaves an unanswered question about injuries unanswered', () => {
  expect(printed({})).toContain('Not answered');
  expect(printed({})).not.toMatch(/no injuries|>No</i);
  expect(printed({ injuries: false })).toContain('>No<');
});

it('gives times on the clock at the scene', () => {
  const photo = { shot: 'plates', caption: 'Truck', takenAt: '2026-03-02T02:45:00Z', dataUri: null };
  expect(printed({}, [photo])).toContain('Mar 1, 2026 at 9:40 PM (UTC−5)');
  expect(printed({}, [photo])).toContain(
    'License plates: Truck · Added Mar 1, 2026 at 9:45 PM · Not on this phone yet',
  );
  expect(printed({ minutesEastOfUtc: 330 })).toContain('Mar 2, 2026 at 8:10 AM (UTC+5:30)');
});

it('keeps markup as text, wherever it is typed', () => {
  const text = '<img src=x> & "é"';
  const document = printed(
    { description: text, locationText: text, otherParty: { name: text }, witnesses: [{ name: text }] },
    [{ shot: 'other', caption: text, takenAt: '2026-03-02T02:45:00Z', dataUri: null }],
  );
  expect(document).not.toContain('<img');
  expect(document.split('&lt;img src=x&gt; &amp; &quot;é&quot;')).toHaveLength(6);
});

it('lists what is missing', () => {
  const started = report({ injuries: false, lat: 1, lng: 2, otherParty: { name: 'A', plate: ' ' } });
  expect(stillMissing(started, 1, true)).toEqual(['What happened', 'Their insurer', 'Their license plate']);
});
