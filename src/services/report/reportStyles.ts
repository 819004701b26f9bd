import { LIGHT_COLORS as colors } from '@/constants/colors';

export const REPORT_STYLES = `
@page { margin: 14mm; @bottom-center { content: counter(page) ' of ' counter(pages); font: 9pt sans-serif; } }
* { margin: 0; box-sizing: border-box; }
body {
  font: 10pt/1.4 -apple-system, Roboto, sans-serif;
  color: ${colors.text};
  overflow-wrap: anywhere;
  -webkit-print-color-adjust: exact;
}
header { display: flex; justify-content: space-between; align-items: baseline; }
h1 { font-size: 18pt; }
h1 em { font-style: normal; color: ${colors.brand}; }
h2 { font-size: 14pt; color: var(--accent); }
h3 { font-size: 11pt; }
dt, th, .faint { font-size: 9pt; font-weight: 400; color: ${colors.textTertiary}; }
dd { font-size: 11pt; font-weight: 700; }
.summary { display: flex; gap: 10mm; margin: 4mm 0; }

.self_care { --accent: ${colors.selfCare}; --tint: ${colors.selfCareTint}; }
.see_doctor_soon, .see_doctor_today { --accent: ${colors.seeDoctorSoon}; --tint: ${colors.seeDoctorSoonTint}; }
.emergency { --accent: ${colors.emergency}; --tint: ${colors.emergencyTint}; }
.reviewed, .unanalyzed { --accent: ${colors.teal}; --tint: ${colors.tealTint}; }
.triage, .pill { border: 1px solid var(--accent); border-radius: 3mm; background: var(--tint); }
.triage { padding: 3mm 4mm; }
.triage ul { margin: 1mm 0; padding-left: 5mm; }
.pill { display: inline-block; margin: 1mm 0; padding: 0 2.5mm; font-weight: 700; color: var(--accent); }
.reminder { margin: 3mm 0; text-align: center; font-weight: 700; }

.chart, article, footer { padding: 3mm 0; border-top: 1px solid ${colors.border}; break-inside: avoid; }
svg { display: block; width: 100%; fill: ${colors.teal}; }
svg .area { fill: ${colors.tealTint}; }
svg .line { fill: none; stroke: ${colors.teal}; stroke-width: 2; }
svg text { fill: currentColor; font-size: 12px; font-weight: 700; text-anchor: middle; }

.key-photos { display: flex; gap: 4mm; break-inside: avoid; }
figure { flex: 1; padding-bottom: 3mm; font-size: 9pt; text-align: center; }
img { max-width: 100%; max-height: 54mm; border-radius: 2mm; vertical-align: top; }

article { display: flex; gap: 5mm; }
.photo { flex: none; width: 54mm; text-align: center; }
article:only-of-type .photo { width: 84mm; }
article:only-of-type .photo img { max-height: 112mm; }
.details { flex: 1; }
table { width: 100%; margin-bottom: 1mm; border-collapse: collapse; }
th, td { padding: 0.4mm 0; text-align: start; vertical-align: baseline; }
th { width: 24mm; }
ol { display: flex; flex-wrap: wrap; column-gap: 3mm; padding: 0; list-style-position: inside; }
.note { white-space: pre-wrap; }
`;
