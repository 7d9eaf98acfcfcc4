/** The colours are the app's dark theme. */
export const PAGE_STYLES = `
:root {
  color-scheme: dark;
  --background: #171612;
  --surface: #24221d;
  --surface-variant: #2f2c25;
  --accent-container: #3f3518;
  --on-surface: #f5f3ec;
  --on-surface-variant: #b8b3a5;
  --accent: #f4c542;
  --outline: #3a372e;
  --row-height: 36px;
  -webkit-text-size-adjust: 100%;
}
* { box-sizing: border-box; }
body { margin: 0; background: var(--background); color: var(--on-surface); font: 14px/1.4 system-ui, sans-serif; }

.notice { position: sticky; left: 0; max-width: 100vw; margin: 0; padding: 24px; color: var(--on-surface-variant); text-align: center; }
.message { display: grid; place-content: center; min-height: 100vh; padding: 24px; text-align: center; }
.message h1 { margin: 0; font-size: 20px; }
.message p { color: var(--on-surface-variant); font-size: 16px; }
#load-failure { position: fixed; inset: 8px 8px auto; z-index: 3; margin: 0; padding: 12px 16px; border-radius: 12px; background: var(--accent-container); }

.pages { max-width: 1000px; margin: auto; padding: 0 8px; }
.pages section { position: relative; overflow: hidden; border-radius: 4px; background: var(--surface); }
.pages img, .pages svg { position: absolute; inset: 0; width: 100%; height: 100%; }
.pages text { fill: transparent; }
.pages text::selection { background: #f4c54266; color: transparent; fill: transparent; }
.pages section + p { margin: 6px 0 14px; color: var(--on-surface-variant); font-size: 12px; text-align: center; }

.text { max-width: 1000px; margin: auto; padding: 8px 16px 24px; }
.text div { font: 15px/1.55 ui-monospace, monospace; white-space: pre-wrap; overflow-wrap: anywhere; tab-size: 4; unicode-bidi: plaintext; }
.text div:empty { height: var(--height, 15000px); }

.sheets { position: fixed; inset: 0 0 60px; overflow: auto; overscroll-behavior: none; }
.sheets section { width: max-content; min-width: 100%; }
table { min-width: 100%; table-layout: fixed; border-spacing: 0; font-variant-numeric: tabular-nums; }
tbody:empty::before { content: ''; display: block; height: calc(var(--row-count) * var(--row-height)); }
th, td { height: var(--row-height); padding: 0 1ch; border: solid var(--outline); border-width: 0 1px 1px 0; overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
th { position: sticky; background: var(--surface); color: var(--on-surface-variant); font-size: 12px; font-weight: 600; }
thead th { top: 0; z-index: 1; }
th:first-child { left: 0; }
thead th:first-child { z-index: 2; }
td.number { text-align: right; }
td.expanded:not(:empty) { background: var(--accent-container); white-space: pre-wrap; overflow-wrap: anywhere; }
nav { position: fixed; inset: auto 0 0; display: flex; gap: 8px; height: 60px; padding: 8px; overflow-x: auto; scrollbar-width: none; background: var(--surface); }
nav button { flex: none; padding: 0 18px; border: 1px solid transparent; border-radius: 22px; background: var(--surface-variant); color: var(--on-surface-variant); font: inherit; font-weight: 600; }
nav button[aria-selected=true] { border-color: var(--accent); background: var(--accent-container); color: var(--accent); }
`;
