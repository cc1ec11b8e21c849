/** Resolves to the store's state once it satisfies `predicate`. */
export function waitForState(store, predicate) {
  return new Promise((resolve) => {
    const unsubscribe = store.state.subscribe(checkState);
    function checkState() {
      if (!predicate(store.state.getState())) return;
      unsubscribe();
      resolve(store.state.getState());
    }
    checkState();
  });
}
