/** A fault of the file or the options that stops the import. The message is for the operator. */
export class ImportError extends Error {}
