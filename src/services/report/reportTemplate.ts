import { REPORT_STYLES } from './reportStyles';

// Mustache escapes every `{{value}}`. Only the base64 photo data uses the unescaped triple form.
// The content security policy also stops the print engine from running or loading anything.
export const REPORT_TEMPLATE = `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
  <title>Weltwise report</title>
  <style>${REPORT_STYLES}</style>
</head>
<body>
  <header>
    <h1>Weltwise <em>skin mark report</em></h1>
    <p class="faint">Exported {{exportedAt}}</p>
  </header>

  <dl class="summary">
    <div><dt>Person</dt><dd><bdi>{{person}}</bdi></dd></div>
    <div><dt>Site</dt><dd>{{bodySite}}</dd></div>
    <div><dt>First noticed</dt><dd>{{noticedDate}}</dd></div>
    {{#tickDates}}<div><dt>Tick</dt><dd>{{tickDates}}</dd></div>{{/tickDates}}
  </dl>

  <section class="triage {{status}}">
    <h2>{{statusTitle}}</h2>
    <ul>{{#warnings}}<li>{{text}} <span class="faint">{{date}}</span></li>{{/warnings}}</ul>
    {{#exceptions}}<p><b>{{.}}</b></p>{{/exceptions}}
    <p>{{advice}}</p>
  </section>
  <p class="reminder">{{reminder}}</p>

  <div class="key-photos">
    {{#keyEntries}}
    <figure>
      {{> photo}}
      <figcaption><b>{{position}}</b> · {{takenAt}}<br>{{symptoms}}{{#size}} · {{size}}{{/size}}</figcaption>
    </figure>
    {{/keyEntries}}
  </div>

  {{#chart}}
  <section class="chart">
    <h3>Size over time</h3>
    <svg viewBox="0 0 {{width}} {{height}}">
      <path class="area" d="{{areaPath}}"/>
      <path class="line" d="{{linePath}}"/>
      {{#points}}
      <circle cx="{{x}}" cy="{{y}}" r="4"/>
      {{#hasLabel}}
      <text x="{{x}}" y="{{y}}" dy="-10">{{size}}</text>
      <text class="faint" x="{{x}}" y="{{baselineY}}" dy="17">{{date}}</text>
      {{/hasLabel}}
      {{/points}}
    </svg>
    <p class="faint">{{caption}}</p>
  </section>
  {{/chart}}

  {{#entries}}
  <article>
    <div class="photo">{{> photo}}</div>
    <div class="details">
      <h3>{{position}} · {{takenAt}} · <bdi>{{person}}</bdi></h3>
      <p><span class="pill {{status}}">{{statusTitle}}</span>
        {{#isReviewed}}<span class="pill reviewed">Marked as seen by a clinician</span>{{/isReviewed}}</p>
      <table>
        {{#reasons}}<tr><th>Why</th><td>{{reasons}}</td></tr>{{/reasons}}
        <tr><th>Mark</th><td>{{bodySite}}, noticed {{age}} earlier{{#size}}, {{size}} across{{/size}}</td></tr>
        <tr><th>Symptoms</th><td>{{symptoms}}</td></tr>
        {{#warningSigns}}<tr><th>Other signs</th><td>{{warningSigns}}</td></tr>{{/warningSigns}}
        {{#note}}<tr><th>Note</th><td class="note" dir="auto">{{note}}</td></tr>{{/note}}
        {{#modelVersion}}
        <tr><th>App’s ranking</th><td>
          {{#unclearMessage}}<b>{{unclearMessage}}.</b>{{/unclearMessage}}
          <ol>{{#causes}}<li>{{.}}</li>{{/causes}}</ol>
          <span class="faint">Model {{modelVersion}}</span>
        </td></tr>
        {{/modelVersion}}
      </table>
      <p class="faint">{{reminder}}</p>
    </div>
  </article>
  {{/entries}}

  <footer class="faint">
    Answers and sizes were entered by the app’s user. The ranking comes from an image model that is
    not clinically validated. This report is not a diagnosis.
  </footer>
</body>
</html>`;

export const REPORT_PARTIALS = {
  photo: `
    {{#photoBase64}}<img alt="Photo of the mark" src="data:image/jpeg;base64,{{{photoBase64}}}">{{/photoBase64}}
    {{^photoBase64}}<p class="faint">Photo unavailable</p>{{/photoBase64}}`,
};
