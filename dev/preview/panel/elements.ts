export function getElement<Type extends HTMLElement>(id: string): Type {
  return document.getElementById(id) as Type;
}

/** Creates a button with `title` above `detail`. */
export function createCardButton(
  title: string,
  detail: string,
  onClick: () => void,
): HTMLButtonElement {
  const button = document.createElement('button');
  button.append(
    Object.assign(document.createElement('strong'), { textContent: title }),
    Object.assign(document.createElement('small'), { textContent: detail }),
  );
  button.addEventListener('click', onClick);
  return button;
}
