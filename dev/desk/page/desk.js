const REFRESH_MS = 1000;
const find = (selector) => document.querySelector(selector);
const dateTime = new Intl.DateTimeFormat(undefined, { dateStyle: 'medium', timeStyle: 'medium' });
const hours = new Intl.NumberFormat(undefined, {
  style: 'unit',
  unit: 'hour',
  unitDisplay: 'long',
  maximumFractionDigits: 2,
});

function element(tag, properties, ...children) {
  const node = Object.assign(document.createElement(tag), properties);
  node.append(...children);
  return node;
}

const mailRow = ({ to, subject, html }) => [
  element('b', {}, subject),
  element(
    'details',
    {},
    element('summary', {}, to),
    element('iframe', { title: subject, sandbox: '', srcdoc: html }),
  ),
];

const pushRow = ({ userId, title, body, silent }) => [
  element('b', {}, title),
  element('p', {}, body),
  element('p', { className: 'muted' }, `To ${userId}${silent ? ', without sound' : ''}`),
];

function showList(section, { count, newest }, row) {
  const counter = find(`${section} output`);
  // Redrawing an unchanged list would close an opened mail.
  if (counter.value === String(count)) return;
  counter.value = count;
  find(`${section} ol`).replaceChildren(...newest.map((item) => element('li', {}, ...row(item))));
}

async function refresh() {
  const response = await fetch('api/overview').catch(() => null);
  if (!response) {
    find('#ahead').textContent = 'The desk has stopped. Start it again with npm run dev.';
    return;
  }
  const { clock, switches, mail, pushes } = await response.json();
  find('#now').textContent = dateTime.format(clock.now);
  find('#ahead').textContent = clock.aheadMs
    ? `${hours.format(clock.aheadMs / 3_600_000)} ahead of this computer.`
    : 'Sweeps run every minute and after each move.';
  for (const [name, position] of Object.entries(switches)) {
    find('#switches').elements[name].value = position;
  }
  showList('#mail', mail, mailRow);
  showList('#pushes', pushes, pushRow);
}

async function post(path, body) {
  const response = await fetch(`api/${path}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  find('#problem').textContent = (await response.json()).error ?? '';
  await refresh();
}

for (const button of document.querySelectorAll('[data-minutes]')) {
  button.addEventListener('click', () => {
    button.disabled = true;
    post('clock', { advanceMs: button.dataset.minutes * 60_000 }).finally(() => {
      button.disabled = false;
    });
  });
}
find('#switches').addEventListener('change', ({ target }) => {
  post('switches', { [target.name]: target.value });
});

setInterval(refresh, REFRESH_MS);
refresh();
