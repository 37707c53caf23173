import { loadDateRangeReport, loadEpisodeReport } from '@/db/report-queries';

import { createTestHousehold } from '../../../test/household';
import { buildReportContent } from './report-facts';
import { renderReportHtml } from './report-html';

test('every text that a user can enter is escaped, overrides are marked, and the title names nobody', async () => {
  const markup = '</text><img src=x>';
  const {
    database,
    contexts: [context],
  } = await createTestHousehold();
  const data = await database.runQuery((db) => loadEpisodeReport(db, context));
  Object.assign(data.doses[0], { unit: markup, note: markup, overrideWarning: true });
  Object.assign(data.symptoms[0], { customLabels: [markup], note: markup });
  const html = renderReportHtml(data, {
    ...context,
    profile: { ...context.profile, name: markup, allergies: markup },
    medications: context.medications.map((medication) => ({
      ...medication,
      name: markup,
      ingredients: [markup],
    })),
  });
  expect(html).not.toContain('<img');
  expect(html).toContain('&lt;img src=x&gt;, OVERRIDE)');
  expect(html).toContain('<title>Doctor&#39;s report</title>');
});

test('a date range that cuts an episode reports its true onset, and one without readings claims nothing', async () => {
  const {
    database,
    contexts: [context],
  } = await createTestHousehold();
  const loadRange = (startDate, endDate) =>
    database.runQuery((db) => loadDateRangeReport(db, context, { startDate, endDate }));
  const { episodes } = await database.runQuery((db) => loadEpisodeReport(db, context));
  expect((await loadRange('2025-03-09', '2025-03-09')).episodes).toEqual(episodes);
  expect(buildReportContent(await loadRange('2024-01-01', '2024-01-31'), context).summary.slice(3)).toEqual([
    { label: 'Onset', items: [{ value: 'None logged' }] },
    { label: 'Temperature', items: [{ value: 'None logged' }] },
  ]);
});

test('fluids count whole days, although an episode starts in the middle of one', async () => {
  const { database, contexts } = await createTestHousehold();
  const { wetNappyTotals } = await database.runQuery((db) => loadEpisodeReport(db, contexts[1]));
  // The sample toddler has seven wet nappies on every full day.
  expect(wetNappyTotals[0].total).toBe(7);
});
