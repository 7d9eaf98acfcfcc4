/** The colours are the app's light and dark themes. */
export const LINK_PAGE_STYLES = `
:root {
  color-scheme: light dark;
  --background: #faf9f5; --surface: #fff; --surface-variant: #f1efe7; --outline: #e3e0d5;
  --text: #2a2823; --secondary-text: #666258; --accent-text: #7d5700; --danger: #b3261e;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #171612; --surface: #24221d; --surface-variant: #2f2c25; --outline: #3a372e;
    --text: #f5f3ec; --secondary-text: #b8b3a5; --accent-text: #f4c542; --danger: #ff8a80;
  }
}
* { box-sizing: border-box; margin: 0; }
body { display: flex; flex-direction: column; gap: 16px; max-width: 880px; min-height: 100dvh; margin: auto; padding: 16px; background: var(--background); color: var(--text); font: 16px/1.45 system-ui, sans-serif; overflow-wrap: anywhere; }
header { display: flex; align-items: center; gap: 10px; font-weight: 600; }
header svg { width: 32px; }
main { display: flex; flex: 1; flex-direction: column; gap: 16px; }
h1 { font-size: 24px; line-height: 1.25; }
p, small, nav { color: var(--secondary-text); }
nav a { display: inline-block; padding: 10px 0; color: var(--accent-text); font-weight: 600; }
.button { display: inline-block; padding: 12px 24px; border: 0; border-radius: 12px; background: #f4c542; color: #2a2823; font: inherit; font-weight: 600; text-align: center; text-decoration: none; cursor: pointer; }
.heading { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; gap: 12px; }
.preview { width: 100%; border: 0; border-radius: 16px; }
img.preview, video.preview { max-height: 75vh; background: var(--surface-variant); object-fit: contain; }
iframe.preview { flex: 1; min-height: 420px; }
.card { border-radius: 12px; background: var(--surface); box-shadow: 0 2px 8px #0000001a; }
.notice { display: grid; gap: 12px; padding: 32px 24px; text-align: center; }
.dialog { width: 100%; max-width: 400px; margin: 15vh auto 0; }
label { display: grid; gap: 4px; font-size: 14px; font-weight: 600; text-align: left; }
input { width: 100%; padding: 12px 14px; border: 1px solid var(--secondary-text); border-radius: 12px; background: none; color: inherit; font-size: 16px; }
[role='alert'] { color: var(--danger); }
ul { display: grid; gap: 8px; padding: 0; list-style: none; }
li a { display: flex; align-items: center; gap: 12px; padding: 8px; color: inherit; text-decoration: none; }
li strong { display: block; font-weight: 600; }
.tile { position: relative; display: grid; flex: none; place-items: center; width: 48px; height: 48px; overflow: hidden; border-radius: 8px; background: var(--surface-variant); }
.tile svg { width: 26px; fill: none; stroke: var(--secondary-text); stroke-width: 1.6; stroke-linejoin: round; }
.tile .folder { fill: #dda200; stroke: #dda200; }
.tile img { position: absolute; width: 100%; height: 100%; object-fit: cover; }
`;
