const handlers = [];

export const backHandler = {
  addEventListener(_eventName, handler) {
    handlers.push(handler);
    return { remove: () => handlers.splice(handlers.indexOf(handler), 1) };
  },
};

/** Android calls the newest handler first and stops at one that returns true. */
export function pressBack() {
  handlers.toReversed().some(handler => handler());
}

window.addEventListener('keydown', event => {
  if (event.key === 'Escape') {
    pressBack();
  }
});
