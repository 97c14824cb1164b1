export const DISCLAIMER_PARAGRAPHS = [
  'Sugartide is a tracking and motivation tool, not medical advice.',
  'If you have diabetes or an eating disorder, or you’re pregnant, talk to a doctor before you change what you eat.',
  'Never wait out low blood sugar. Treat it straight away: treating a low is not a slip.',
];
