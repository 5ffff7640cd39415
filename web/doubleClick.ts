// Screens and sheets appear at once in a browser, so the second half of a double click would press
// whatever has come to lie under the pointer, such as the confirmation of a deletion.

const controlOf = ({ target }: Event) =>
  target instanceof Element ? target.closest('button, a, input, textarea, [tabindex]') : null;

let firstPressed: Element | null;

window.addEventListener(
  'click',
  event => {
    if (event.detail === 1) firstPressed = controlOf(event);
    else if (event.detail === 2 && controlOf(event) !== firstPressed) event.stopPropagation();
  },
  { capture: true },
);
