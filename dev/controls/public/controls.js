/* eslint-env browser */

// Sends each form as JSON, with the HTTP method in its data-method attribute.

function readFieldValue(field) {
  if (field.type === 'checkbox') {
    return field.checked;
  }
  return field.type === 'number' ? field.valueAsNumber : field.value;
}

document.addEventListener('submit', async event => {
  event.preventDefault();
  const form = event.target;
  const fields = [...form.querySelectorAll('[name]')];
  const response = await fetch(form.action, {
    method: form.dataset.method,
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(
      Object.fromEntries(
        fields.map(field => [field.name, readFieldValue(field)]),
      ),
    ),
  });
  if (response.ok) {
    location.reload();
  } else {
    form.querySelector('output').value = (await response.json()).message;
  }
});
