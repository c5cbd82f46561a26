function element(tag, properties, ...children) {
  const created = Object.assign(document.createElement(tag), properties);
  created.append(...children);
  return created;
}

/** Plays a system prompt, plainly marked as a stand-in. Resolves with the answer that was pressed. */
export function ask(capability, question, answers) {
  const title = `Development stand-in: ${capability}`;
  const buttons = answers.map((answer) => element('button', { value: answer }, answer));
  const dialog = element(
    'dialog',
    { ariaLabel: title },
    element('strong', {}, title),
    element('p', {}, question),
    element('form', { method: 'dialog' }, ...buttons),
  );
  document.body.append(dialog);
  dialog.showModal();

  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(dialog.returnValue);
    };
  });
}
