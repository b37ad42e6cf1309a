/** Stroked SVG paths on a 24 × 24 grid. */
const ICON_GLYPHS = {
  bag: 'M5 8h14l1 12H4zM9 11V7a3 3 0 016 0v4',
  bell: 'M5 17h14l-2-3v-4a5 5 0 00-10 0v4zM10 21h4',
  bolt: 'M13 3L5 14h6l-1 7 9-12h-6z',
  book: 'M12 7C10 5 6 5 3 5v13c3 0 7 0 9 2 2-2 6-2 9-2V5c-3 0-7 0-9 2v13',
  briefcase: 'M3 8h18v12H3zM9 8V4h6v4M3 13h18',
  calculator: 'M4 7h6M7 4v6M14 7h6M5 15l4 4M9 15l-4 4M14 15h6M14 19h6',
  calendar: 'M4 6h16v14H4zM4 11h16M8 3v4M16 3v4',
  camera: 'M3 8h4l2-3h6l2 3h4v11H3zM9 13a3 3 0 106 0 3 3 0 10-6 0',
  car: 'M3 17v-5l3-6h12l3 6v5zM3 12h18M6 17v3M18 17v3',
  card: 'M3 6h18v12H3zM3 10h18M7 14h3',
  chart: 'M5 20v-6M10 20V9M15 20v-8M20 20V4',
  chat: 'M4 5h16v11H10l-4 4v-4H4zM8 10.5h8',
  check: 'M4 13l5 5L20 6',
  chip: 'M7 7h10v10H7zM10 3v4M14 3v4M10 17v4M14 17v4M3 10h4M3 14h4M17 10h4M17 14h4',
  clock: 'M3 12a9 9 0 1018 0 9 9 0 10-18 0M12 7v5l3 2',
  cloud: 'M7 18a4 4 0 010-8 5.5 5.5 0 0110.5 1 3.5 3.5 0 010 7z',
  cutlery: 'M5 3v5a3 3 0 006 0V3M8 3v18M19 21V3c-3 2-4 6-4 11h4',
  document: 'M6 3h8l4 4v14H6zM9 12h6M9 16h6',
  download: 'M12 4v11M7 11l5 5 5-5M5 20h14',
  folder: 'M3 6h7l2 3h9v10H3z',
  gamepad: 'M7 7h10a5 5 0 010 10H7A5 5 0 017 7M6 12h4M8 10v4M16 12h1',
  globe:
    'M3 12a9 9 0 1018 0 9 9 0 10-18 0h18M12 3c-5 5-5 13 0 18 5-5 5-13 0-18',
  grid: 'M4 4h6v6H4zM14 4h6v6h-6zM4 14h6v6H4zM14 14h6v6h-6z',
  heart: 'M12 20l-7-7a4.5 4.5 0 017-6 4.5 4.5 0 017 6z',
  home: 'M4 11l8-7 8 7v9h-5v-6H9v6H4z',
  key: 'M3 16a4 4 0 108 0 4 4 0 10-8 0M10 13l9-9M15 8l3 3M18 5l3 3',
  keyboard: 'M2 6h20v12H2zM6 10h1M11.5 10h1M17 10h1M8 14h8',
  lock: 'M5 11h14v9H5zM8 11V8a4 4 0 018 0v3',
  mail: 'M3 6h18v12H3zM3 7l9 7 9-7',
  microphone: 'M9 6a3 3 0 016 0v5a3 3 0 01-6 0zM5 11a7 7 0 0014 0M12 18v3',
  music:
    'M9 17V6l11-2v11M3 17a3 3 0 106 0 3 3 0 10-6 0M14 15a3 3 0 106 0 3 3 0 10-6 0',
  pencil: 'M4 20l1-5L16 4l4 4L9 19zM13 7l4 4',
  person: 'M8 8a4 4 0 108 0 4 4 0 10-8 0M4 21c1-7 15-7 16 0',
  phone: 'M4 4h4l2 5-2 2c1 2 3 4 5 5l2-2 5 2v4C11 21 3 13 4 4',
  picture: 'M3 5h18v14H3zM3 17l6-6 7 8M16 9h1',
  pin: 'M12 21l-5.5-7a7 7 0 1111 0zM11.5 10h1',
  plane: 'M21 3L3 10l7 4 4 7zM21 3L10 14',
  play: 'M7 4l13 8-13 8z',
  search: 'M4 10a6 6 0 1012 0 6 6 0 10-12 0M15 15l5 5',
  shield: 'M12 3l8 3c0 8-3 12-8 15-5-3-8-7-8-15z',
  signal: 'M3 10a13 13 0 0118 0M7 14a7 7 0 0110 0M11.5 18h1',
  sliders: 'M4 7h16M4 17h16M9 4v6M15 14v6',
  speaker: 'M3 9h4l5-4v14l-5-4H3zM16 9a4 4 0 010 6M19 6a8 8 0 010 12',
  sun: 'M8 12a4 4 0 108 0 4 4 0 10-8 0M12 2v2M12 20v2M2 12h2M20 12h2M5 5l1 1M18 18l1 1M5 19l1-1M18 6l1-1',
  sync: 'M4 11a8 8 0 0115-3M20 4v5h-5M20 13a8 8 0 01-15 3M4 20v-5h5',
  terminal: 'M4 6l6 6-6 6M13 18h7',
  watch: 'M6 12a6 6 0 1012 0 6 6 0 10-12 0M9 6l1-4h4l1 4M9 18l1 4h4l1-4',
} as const;

export type IconGlyph = keyof typeof ICON_GLYPHS;

export function drawIconUri(glyph: IconGlyph, hue: number): string {
  const svg =
    '<svg xmlns="http://www.w3.org/2000/svg" viewBox="-10 -10 44 44">' +
    `<path d="M-10-10h44v44h-44z" fill="hsl(${hue},68%,42%)"/>` +
    `<path d="${ICON_GLYPHS[glyph]}" fill="none" stroke="white" stroke-width="2.2" stroke-linecap="round" stroke-linejoin="round"/>` +
    '</svg>';
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}
