export function createMemoryDraft() {
  const draft = {
    text: null,
    read: async () => draft.text,
    write: async text => void (draft.text = text),
    erase: async () => void (draft.text = null),
  };
  return draft;
}
