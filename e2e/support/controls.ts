/** Finds a control in a page or locator by its exact name, or by a pattern. */
export function getControl(scope, name, role = 'button') {
  return scope.getByRole(role, { name, exact: true });
}

export function typeKeys(page, fieldName, text) {
  return getControl(page, fieldName, 'textbox').pressSequentially(text);
}
