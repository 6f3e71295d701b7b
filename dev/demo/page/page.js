/* global document, fetch, location, setInterval */
const phone = document.querySelector('iframe');
const noSignal = document.querySelector('#no-signal');
let newestMail = -1;

const fieldOnPhone = purpose =>
  [...phone.contentDocument.querySelectorAll(`input[autocomplete="${purpose}"]`)].find(field =>
    field.checkVisibility(),
  );

/** A row whose button types `value` into the phone's field for that purpose. */
function row(template, texts, purpose, value) {
  const item = document.getElementById(template).content.cloneNode(true);
  for (const [tag, text] of Object.entries(texts)) item.querySelector(tag).textContent = text;
  const button = item.querySelector('button');
  button.dataset.purpose = purpose;
  button.addEventListener('click', () => {
    const field = fieldOnPhone(purpose);
    field?.focus();
    field?.select();
    phone.contentDocument.execCommand('insertText', false, value);
  });
  return item;
}

async function refresh(method = 'GET') {
  const demo = await (await fetch('/demo', { method })).json();
  noSignal.checked = !demo.hasSignal;
  for (const { id, to, subject, text, code } of demo.inbox.filter(mail => mail.id > newestMail)) {
    const texts = { strong: subject, small: `To ${to}`, pre: text, button: code && `Type ${code}` };
    document.querySelector('#inbox').prepend(row('mail', texts, 'one-time-code', code));
    newestMail = id;
  }
  for (const button of document.querySelectorAll('button')) {
    button.disabled = !fieldOnPhone(button.dataset.purpose);
  }
  return demo;
}

phone.src = `/preview/#wrenchline://join?server=${encodeURIComponent(location.origin)}`;
noSignal.addEventListener('change', () => refresh('POST'));
setInterval(refresh, 1000);

for (const { name, role, email } of (await refresh()).logins) {
  const texts = { strong: `${name}, ${role}`, small: email, button: 'Type email' };
  document.querySelector('#logins').append(row('login', texts, 'email', email));
}
