import { ARTICLES } from '@/content/articles';

const DOSE_PATTERN = /\d\s?(mg|mcg|g|ml|tablets?|pills?)\b|\d%|times a day|every \d+ hours/i;

describe.each(Object.entries(ARTICLES))('the %s article', (culpritCode, article) => {
  test('is stored under its own culprit code', () => {
    expect(article.code).toBe(culpritCode);
  });

  test('gives no drug dose', () => {
    expect(JSON.stringify(article)).not.toMatch(DOSE_PATTERN);
  });

  test('lists the three emergency symptoms of the triage rules', () => {
    expect(article.emergencySigns).toMatch(/breathing.*dizziness.*face, lips or tongue/);
  });

  test.each(['fever', 'pus'])('advises same-day care for %s', (symptom) => {
    expect(article.watchFor).toContainEqual(
      expect.stringMatching(new RegExp(`${symptom}.*today`, 'i')),
    );
  });

  test('has the three first-aid items that Result shows', () => {
    expect(article.dos.length).toBeGreaterThanOrEqual(3);
  });

  test('has a summary of at most 70 characters', () => {
    expect(article.summary.length).toBeLessThanOrEqual(70);
  });

  test('has look-alike cells of at most 40 characters', () => {
    const cells = Object.values(article.lookalikeRows);

    expect(cells.filter((cell) => cell.length > 40)).toEqual([]);
  });

  test('closes every bold marker', () => {
    const items = [...article.dos, ...article.donts, ...article.watchFor, ...article.prevention];

    const unmarkedText = items.map((item) => item.replace(/\*\*[^*]+\*\*/g, '')).join('\n');

    expect(unmarkedText).not.toContain('*');
  });
});

test('the tick article names no removal method', () => {
  expect(JSON.stringify(ARTICLES.tick)).not.toMatch(/tweezer|pull|freez|spray/i);
});

test('the spider article gives funnel-web first aid as an urgent step', () => {
  expect(ARTICLES.spider.urgentDos.join(' ')).toMatch(/Australia.*000.*Bandage/);
});
