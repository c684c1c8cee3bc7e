// A short list in a column is JSON, and null when it is empty, so that an index can leave those rows out.
const NONE = Object.freeze([]);

export const listFromColumn = (json) => (json ? JSON.parse(json) : NONE);

export const listToColumn = (list) =>
  list.length > 0 ? JSON.stringify(list) : null;
