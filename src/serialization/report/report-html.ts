import escapeHtml from 'escape-html';

import type { ReportData } from '@/db/report-queries';
import type { Fact, FactItem } from '@/i18n/describe-illness';
import { illnessMessages } from '@/i18n/messages/illness';

import { renderReportChart } from './report-chart';
import { buildReportContent, listAppendices, type ReportContext } from './report-facts';

const MAX_INLINE_DETAILS = 2;

const STYLE_SHEET = `
@page { margin: 12mm; }
body { margin: 0; color: #000; background: #fff; font: 9.5pt/1.3 system-ui, sans-serif; overflow-wrap: anywhere; }
header { display: flex; justify-content: space-between; align-items: baseline; gap: 12pt; border-bottom: 2pt solid; }
h1 { margin: 0; font-size: 16pt; }
h2 { margin: 12pt 0 4pt; font-size: 11pt; border-bottom: 1pt solid; break-after: avoid; }
p { margin: 3pt 0; font-size: 8pt; }
table { width: 100%; border-collapse: collapse; }
th, td { padding: 2.5pt 0; border-top: 0.5pt solid #777; text-align: left; vertical-align: baseline; }
th { width: 98pt; font-size: 8pt; text-transform: uppercase; }
td bdi { margin-right: 12pt; }
.lines { columns: 2; margin-bottom: 2pt; }
.lines bdi { display: block; margin: 0; break-inside: avoid; }
svg { display: block; width: 100%; margin: 6pt 0; break-inside: avoid; }
ul { margin: 0; padding: 0; list-style: none; columns: 2; }
.appendices { break-before: page; }`;

/** `<bdi>` keeps right-to-left text from reordering its neighbours. */
function renderText(text: string): string {
  return `<bdi dir="ltr">${escapeHtml(text)}</bdi>`;
}

function renderItem({ value, details = [] }: FactItem): string {
  const detailsHtml = details.map(renderText).join(' ');
  return `<div><b>${renderText(value)}</b> ${details.length > MAX_INLINE_DETAILS ? `<div class="lines">${detailsHtml}</div>` : detailsHtml}</div>`;
}

function renderFacts(facts: readonly Fact[]): string {
  const rows = facts.map(
    ({ label, items }) =>
      `<tr><th scope="row">${escapeHtml(label)}</th><td>${items.map(renderItem).join('')}</td></tr>`,
  );
  return `<table>${rows.join('')}</table>`;
}

/** Renders a self-contained page for A4 or Letter. Its title, which becomes a file name, names nobody. */
export function renderReportHtml(data: ReportData, context: ReportContext): string {
  const { title, dates, summary, details, source } = buildReportContent(data, context);
  const appendices = listAppendices(data, context)
    .map(
      ({ title: heading, lines }) =>
        `<h2>${escapeHtml(heading)}</h2><ul>${lines.map((line) => `<li>${renderText(line)}</li>`).join('')}</ul>`,
    )
    .join('');
  return `<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><title>${escapeHtml(illnessMessages.report)}</title><style>${STYLE_SHEET}</style></head>
<body>
<header><h1>${renderText(title)}</h1><b>${renderText(dates)}</b></header>
<p>${escapeHtml(source)}</p>
${renderFacts(summary)}${renderReportChart(data, context)}${renderFacts(details)}
${appendices && `<div class="appendices">${appendices}</div>`}
</body>
</html>`;
}
