/** Runs in the web view. It keeps only the parts near the viewport in the document. */
export const PAGE_SCRIPT = `
const RETRY_DELAY_MS = 3000;
const isOffline = document.body.dataset.mode === 'offline';
const failureNotice = document.getElementById('load-failure');
const nearbyElements = new Set();

async function readPart(index) {
  if (isOffline) return document.getElementById('part-' + index).textContent;
  const response = await fetch('parts/' + index + location.search);
  if (!response.ok) throw new Error('Part ' + index + ' returned status ' + response.status);
  return response.text();
}

async function loadPart(element) {
  try {
    if (!element.hasChildNodes()) element.innerHTML = await readPart(element.dataset.part);
    await element.querySelector('img')?.decode();
    failureNotice.hidden = true;
    if (!nearbyElements.has(element)) unloadPart(element);
  } catch {
    if (!nearbyElements.has(element)) return;
    unloadPart(element);
    failureNotice.hidden = false;
    setTimeout(enqueuePart, RETRY_DELAY_MS, element);
  }
}

function unloadPart(element) {
  if (!element.hasChildNodes()) return;
  const { height } = element.getBoundingClientRect();
  if (height > 0) element.style.setProperty('--height', height + 'px');
  element.replaceChildren();
}

// Parts load one at a time, so that those which a fast scroll passes are never requested.
let lastLoad = Promise.resolve();
function enqueuePart(element) {
  lastLoad = lastLoad.then(() => nearbyElements.has(element) && loadPart(element));
}

const observer = new IntersectionObserver(
  (changes) => {
    for (const { target, isIntersecting } of changes) {
      if (isIntersecting) {
        nearbyElements.add(target);
        enqueuePart(target);
      } else {
        nearbyElements.delete(target);
        unloadPart(target);
      }
    }
  },
  { root: document.querySelector('.sheets') ?? document, rootMargin: '50% 0px 200%' },
);
for (const element of document.querySelectorAll('[data-part]')) observer.observe(element);

function selectTab(selectedTab) {
  for (const tab of document.querySelectorAll('[role=tab]')) {
    tab.setAttribute('aria-selected', tab === selectedTab);
    document.getElementById(tab.getAttribute('aria-controls')).hidden = tab !== selectedTab;
  }
  document.querySelector('.sheets').scrollTo(0, 0);
}

for (const tab of document.querySelectorAll('[role=tab]'))
  tab.addEventListener('click', () => selectTab(tab));
for (const table of document.querySelectorAll('table'))
  table.addEventListener('click', ({ target }) => target.closest('td')?.classList.toggle('expanded'));
`;
