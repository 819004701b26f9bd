export interface TextSegment {
  text: string;
  isEmphasized: boolean;
}

/** Splits the app's own `**emphasis**` markup. Never pass it text that a user entered. */
export function parseEmphasis(markup: string): TextSegment[] {
  return markup.split('**').map((text, index) => ({ text, isEmphasized: index % 2 === 1 }));
}

export function removeEmphasis(markup: string): string {
  return markup.replaceAll('**', '');
}

export function joinDetails(details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

/** `noun` must form its plural with "s". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
