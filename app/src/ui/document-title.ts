/** Only a browser has a document title. */
export const useDocumentTitle: (title: string | undefined) => void = () => {};
