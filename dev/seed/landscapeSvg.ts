const WIDTH = 2400;
const HEIGHT = 1800;

/** Sky top, sky bottom, and three ridges from far to near. */
const PALETTES = [
  ['#7DB9E8', '#F3E6BE', '#9DBFA5', '#5F9473', '#36634C'],
  ['#EF9468', '#FBDFA8', '#C58A86', '#8F5F76', '#56395A'],
  ['#4F86C0', '#D7E9F5', '#8FB4D1', '#54839F', '#28526F'],
  ['#B9A7DE', '#F8D7CB', '#9B92BA', '#666C99', '#3C4769'],
  ['#6FB7C4', '#FCEFC7', '#E3C77B', '#C79F48', '#7E7A35'],
];

function createRidge(seed: number, layerIndex: number, color: string): string {
  const points = Array.from({ length: 121 }, (_, index) => {
    const phase = seed * 1.7 + layerIndex * 2.3;
    const height = 130 * Math.sin(index / 19 + phase) + 45 * Math.sin(index / 7 + phase * 3);
    return `${(index * WIDTH) / 120},${950 + layerIndex * 240 + height}`;
  });
  return `<polygon fill="${color}" points="0,${HEIGHT} ${points.join(' ')} ${WIDTH},${HEIGHT}"/>`;
}

/** Draws hills under a low sun. Each `seed` gives another picture. */
export function createLandscapeSvg(seed: number): string {
  const [skyTop, skyBottom, ...ridgeColors] = PALETTES[seed % PALETTES.length] ?? [];
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <linearGradient id="sky" x2="0" y2="0.7">
      <stop stop-color="${skyTop}"/><stop offset="1" stop-color="${skyBottom}"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="url(#sky)"/>
    <circle cx="${600 + ((seed * 431) % 1200)}" cy="${420 + ((seed * 97) % 280)}" r="150" fill="#FFFBE8"/>
    ${ridgeColors.map((color, index) => createRidge(seed, index, color)).join('')}
  </svg>`;
}
